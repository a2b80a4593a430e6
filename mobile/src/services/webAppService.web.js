import { warmUpEncoder } from './jpegEncoder.web';

// On a reload, the page being replaced holds the lock for a moment longer.
const LOCK_PATIENCE_MS = 2000;

let announceUpdate;
const updateReady = new Promise((resolve) => {
  announceUpdate = resolve;
});

/**
 * WebKit freezes a page that is left, with all that it holds, and the next page could not open the
 * database. So this one lets go, and loads afresh if it is shown again. The signal tells when.
 */
const letGoWhenLeft = () => {
  const left = new AbortController();
  window.addEventListener('pagehide', () => left.abort());
  window.addEventListener('pageshow', () => left.signal.aborted && window.location.reload());
  // Only the end of expo-sqlite's worker frees its files, and it shows that worker to nobody.
  window.Worker = class extends Worker {
    constructor(...options) {
      super(...options);
      left.signal.addEventListener('abort', () => this.terminate());
    }
  };
  return left.signal;
};

/** SQLite's files take one tab at a time. A later tab starts by itself once the first closes. */
const becomeOnlyTab = async () => {
  const signal = letGoWhenLeft();
  const left = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const granted = new Promise((resolve) => {
    const hold = () => {
      resolve(true);
      return left;
    };
    // It rejects if the page is left while it waits.
    navigator.locks.request('rental-checklist-tab', { signal }, hold).catch(() => {});
  });
  const timeout = new Promise((resolve) => setTimeout(resolve, LOCK_PATIENCE_MS, false));
  const isOnly = await Promise.race([granted, timeout]);
  if (!isOnly) granted.then(() => window.location.reload());
  return isOnly;
};

const works = async (attempt) => {
  try {
    await attempt();
    return true;
  } catch {
    return false;
  }
};

/** In order, since each of these also fails the checks after it. */
const findObstacle = async () => {
  if (!window.isSecureContext) return 'insecure';
  if (!(await works(() => localStorage.length))) return 'storage_blocked';
  const needed = [
    navigator.storage?.getDirectory,
    navigator.locks,
    window.indexedDB,
    window.WebAssembly,
    window.OffscreenCanvas,
  ];
  if (!needed.every(Boolean)) return 'unsupported';
  if (!(await works(() => navigator.storage.getDirectory()))) return 'private_window';
  return (await becomeOnlyTab()) ? null : 'second_tab';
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
    const obstacle = await findObstacle();
    if (obstacle) return obstacle;
    // Asks the browser not to evict unsent photos when the disk runs low.
    navigator.storage.persist();
    warmUpEncoder();
    // A failure, as when offline, is made up for at the next launch.
    if (!__DEV__) keepForOffline().catch(() => {});
    return null;
  },

  /** After one failure, expo-sqlite's worker fails for as long as the page lives. */
  startAfresh: () => window.location.reload(),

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
