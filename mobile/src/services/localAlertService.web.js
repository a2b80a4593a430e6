import { createEmitter } from '../utils/emitter';
import { describeNotification } from '../utils/notificationText';

const taps = createEmitter();

const localAlertService = {
  // Safari on iOS has no Notification in a tab.
  askPermission: async () => (await window.Notification?.requestPermission()) === 'granted',

  async show(notification) {
    if (window.Notification?.permission !== 'granted') return;
    const { title, body } = describeNotification(notification);
    const shown = new Notification(title, { body, tag: notification.id });
    shown.onclick = () => {
      window.focus();
      shown.close();
      taps.emit(notification);
    };
  },

  onOpened: taps.subscribe,
};

export default localAlertService;
