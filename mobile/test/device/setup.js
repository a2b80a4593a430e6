// A phone for Jest: only native modules are replaced, and the app's own services run unchanged.
import 'react-native-gesture-handler/jestSetup';
import i18next from 'i18next';
import './system';
import { disk } from './disk';
import './hermes';

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./disk').nativeFileSystem,
}));
jest.mock('../../../node_modules/expo/src/winter/fetch/ExpoFetchModule', () => require('./fetch'));
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-image-manipulator', () => require('./manipulator'));
jest.mock('expo-camera', () => require('./camera'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./networking').nativeNetworking,
}));

jest.mock('@react-native-community/netinfo', () => {
  const { radio } = require('./http');
  return {
    configure: () => {},
    addEventListener(listener) {
      const tell = () => listener({ isConnected: radio.online });
      radio.listeners.add(tell);
      tell();
    },
  };
});

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  };
});

jest.mock('react-native-keychain', () => {
  let saved = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => saved),
    setGenericPassword: async (username, password) => (saved = { username, password }),
    resetGenericPassword: async () => (saved = false),
  };
});

jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-task-manager', () => require('./system').taskManager);
jest.mock('expo-background-task', () => require('./system').backgroundTask);
jest.mock('expo-keep-awake', () => require('./system').keepAwake);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-sharing', () => require('./system').sharing);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
  captureMessage: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = require('react-native/Libraries/Network/FormData').default;

const missingTexts = [];
i18next.on('missingKey', (languages, namespace, key) => missingTexts.push(key));
afterEach(() => expect({ missingTexts: missingTexts.splice(0) }).toEqual({ missingTexts: [] }));

afterAll(disk.erase);
