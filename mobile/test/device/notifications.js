// expo-notifications on a phone where the app is new: iOS, or Android 13 and later.
import { Platform } from 'react-native';

const onAndroid = Platform.OS === 'android';
const channels = new Map();
const listeners = [];
let lastTap = null;

export const tray = {
  /** What the user will answer to the system's prompt. */
  agrees: true,
  allowed: false,
  prompts: 0,
  shown: [],
  tap({ content }) {
    lastTap = { notification: { request: { content: JSON.parse(JSON.stringify(content)) } } };
    listeners.forEach((listener) => listener(lastTap));
  },
};

const mayPrompt = () => !tray.allowed && tray.prompts < (onAndroid ? 2 : 1);

export const AndroidImportance = { HIGH: 6 };

export const getPermissionsAsync = async () => {
  // Android says "denied" whenever notifications are off, which they are from the start.
  const statusIfOff = !onAndroid && mayPrompt() ? 'undetermined' : 'denied';
  const { allowed: granted } = tray;
  return {
    granted,
    status: granted ? 'granted' : statusIfOff,
    canAskAgain: granted || mayPrompt(),
  };
};

export const requestPermissionsAsync = async () => {
  if (mayPrompt()) Object.assign(tray, { prompts: tray.prompts + 1, allowed: tray.agrees });
  return getPermissionsAsync();
};

export const setNotificationChannelAsync = async (id, { name }) => void channels.set(id, name);

export const scheduleNotificationAsync = async ({ content, trigger }) => {
  if (!tray.allowed) return;
  const channel = onAndroid ? (channels.get(trigger?.channelId) ?? 'Miscellaneous') : undefined;
  tray.shown.push({ content, channel, audible: onAndroid || Boolean(content.sound) });
};

export const dismissAllNotificationsAsync = async () => void (tray.shown = []);

export const getLastNotificationResponse = () => lastTap;
export const clearLastNotificationResponse = () => void (lastTap = null);
export const addNotificationResponseReceivedListener = (listener) => listeners.push(listener);
