// Chrome hands this over once, soon after the page loads.
let invitation = null;
window.addEventListener('beforeinstallprompt', (event) => {
  invitation = event;
});

const matches = (query) => window.matchMedia(query).matches;

// An iPad calls itself a Mac.
const isIos = ({ userAgent, maxTouchPoints }) =>
  /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);

const installService = {
  /** How to install here: `ios`, `prompt` or `menu`. Null if it is installed, or cannot be. */
  way() {
    if (navigator.standalone || matches('(display-mode: standalone)')) return null;
    if (isIos(navigator)) return 'ios';
    if (invitation) return 'prompt';
    return /Android/.test(navigator.userAgent) ? 'menu' : null;
  },

  onChange(listener) {
    window.addEventListener('beforeinstallprompt', listener);
    return () => window.removeEventListener('beforeinstallprompt', listener);
  },

  prompt: () => invitation.prompt(),
};

export default installService;
