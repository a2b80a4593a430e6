import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const screenService = {
  /** Keeps the screen on until the result is called. Android refuses while there is no activity. */
  keepAwake(reason) {
    activateKeepAwakeAsync(reason).catch(() => {});
    return () => void deactivateKeepAwake(reason).catch(() => {});
  },
};

export default screenService;
