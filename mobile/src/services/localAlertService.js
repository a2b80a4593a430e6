import * as Notifications from 'expo-notifications';
import { describeNotification } from '../utils/notificationText';

const localAlertService = {
  async askPermission() {
    const current = await Notifications.getPermissionsAsync();
    if (current.status !== 'undetermined') return current.granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show(notification) {
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { ...describeNotification(notification), data: { notification } },
      trigger: null,
    });
  },

  onOpened(listener) {
    const open = (response) => {
      const notification = response?.notification.request.content.data?.notification;
      if (!notification) return;
      Notifications.clearLastNotificationResponse();
      listener(notification);
    };
    // The tap that launched the app.
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);
  },
};

export default localAlertService;
