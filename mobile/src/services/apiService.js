import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// XHR, because a phone's `fetch` rejects a `{uri, name, type}` file part. Every status resolves:
// sync/api.js tells a refusal from a proxy's page.
const client = axios.create({ adapter: 'xhr', validateStatus: null });

const apiService = {
  send: (request) => client.request(request),

  defaultServerUrl: () =>
    Platform.OS === 'web'
      ? window.location.origin
      : (Constants.expoConfig?.extra?.serverUrl ?? null),
};

export default apiService;
