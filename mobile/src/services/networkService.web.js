// In Chromium netinfo listens to `navigator.connection` alone, which misses some changes.
const networkService = {
  onConnection(listener) {
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
  },

  onForeground(listener) {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    report();
  },
};

export default networkService;
