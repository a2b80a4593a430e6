import Constants from 'expo-constants';

/** What only the browser needs. An installed phone app has no obstacles and no live updates. */
const webAppService = {
  prepare: async () => null,
  startAfresh: (restart) => restart(),
  onUpdateReady: () => () => {},
  applyUpdate: () => {},
  sentryDsn: () => Constants.expoConfig?.extra?.sentryDsn,
};

export default webAppService;
