import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import i18n from '../locales';
import { describeNotification } from '../utils/notificationText';

const CHANNEL = 'turnovers';

// Android lists the channel in its settings. Set anew each time, its name follows the language.
const nameChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('inbox.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const localAlertService = {
  /** `granted`, `askable`, `blocked` or, in some browsers, `unsupported`. It never prompts. */
  async permission() {
    // Not by `status`: from Android 13 on, that is "denied" before anyone has been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  /** Only from a tap. */
  async askPermission() {
    await nameChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async show(notification) {
    if ((await localAlertService.permission()) !== 'granted') return;
    await nameChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { ...describeNotification(notification), sound: true, data: { notification } },
      trigger: { channelId: CHANNEL },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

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
