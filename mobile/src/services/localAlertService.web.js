import { describeNotification } from '../utils/notificationText';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' };

// Safari on iOS has no Notification in a tab, and some private windows have no service worker.
const permission = async () =>
  (navigator.serviceWorker && PERMISSIONS[window.Notification?.permission]) ?? 'unsupported';

const tellWorker = async (message) =>
  (await navigator.serviceWorker.ready).active.postMessage(message);

/** On phones only a service worker may show a notification. Its half is public/notifications.js. */
const localAlertService = {
  permission,

  // Safari and Firefox ignore a request that does not come straight from a tap.
  askPermission: () => Notification.requestPermission(),

  async show(notification) {
    if ((await permission()) !== 'granted') return;
    await tellWorker({
      type: 'SHOW_NOTIFICATION',
      ...describeNotification(notification),
      notification,
    });
  },

  async dismissAll() {
    if ((await permission()) !== 'granted') return;
    for (const shown of await (await navigator.serviceWorker.ready).getNotifications())
      shown.close();
  },

  onOpened(listener) {
    const { serviceWorker } = navigator;
    serviceWorker?.addEventListener('message', ({ data }) => {
      if (data?.type === 'NOTIFICATION_TAPPED') listener(data.notification);
    });
    serviceWorker?.controller?.postMessage({ type: 'LISTENING_FOR_TAPS' });
  },
};

export default localAlertService;
