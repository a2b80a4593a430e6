// On a reload, the page being replaced holds the lock for a moment longer.
const LOCK_PATIENCE_MS = 2000;

let announceUpdate;
const updateReady = new Promise((resolve) => {
  announceUpdate = resolve;
});

/** SQLite's files take one tab at a time. A later tab starts by itself once the first closes. */
const becomeOnlyTab = async () => {
  const granted = new Promise((resolve) => {
    navigator.locks.request('rental-checklist-tab', () => new Promise(() => resolve(true)));
  });
  const timeout = new Promise((resolve) => setTimeout(resolve, LOCK_PATIENCE_MS, false));
  const isOnly = await Promise.race([granted, timeout]);
  if (!isOnly) granted.then(() => window.location.reload());
  return isOnly;
};

const keepForOffline = async () => {
  const registration = await navigator.serviceWorker.register('/sw.js');
  const check = () => {
    if (registration.waiting && registration.active) announceUpdate(registration);
  };
  const watchInstall = () => registration.installing?.addEventListener('statechange', check);
  registration.addEventListener('updatefound', watchInstall);
  watchInstall();
  check();

  // An app on a home screen can stay open for weeks without loading a page.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
};

const webAppService = {
  /** Resolves to what keeps the app from running here, or null. */
  prepare: async () => {
    if (!window.isSecureContext) return 'insecure';
    if (!(await becomeOnlyTab())) return 'second_tab';
    // Asks the browser not to evict unsent photos when the disk runs low.
    navigator.storage.persist();
    // A failure, as when offline, is made up for at the next launch.
    if (!__DEV__) keepForOffline().catch(() => {});
    return null;
  },

  /** Calls the handler once a new version is downloaded. Nothing changes until applyUpdate. */
  onUpdateReady: (handler) => {
    let listening = true;
    updateReady.then(() => listening && handler());
    return () => {
      listening = false;
    };
  },

  applyUpdate: async () => {
    const { waiting } = await updateReady;
    navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  },

  sentryDsn: () => decodeURIComponent(document.querySelector('meta[name="sentry-dsn"]').content),
};

export default webAppService;
