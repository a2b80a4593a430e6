// expo-keep-awake would leave the screen on for good if a lock is granted after its release.
const screenService = {
  keepAwake() {
    const wanted = new AbortController();
    let asking;
    const ask = () => (asking = navigator.wakeLock?.request('screen').catch(askAtNextTap));
    // Safari grants a page's first lock only after a tap.
    const askAtNextTap = () =>
      window.addEventListener('click', ask, { once: true, capture: true, signal: wanted.signal });
    ask();
    return () => {
      wanted.abort();
      asking?.then((lock) => lock?.release());
    };
  },
};

export default screenService;
