import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK = 'rental-checklist-sync';
// The least that Android allows. iOS treats it as a hint.
const INTERVAL_MINUTES = 15;

const backgroundSyncService = {
  /** `sync` is given a promise that resolves when the system takes its time back. */
  define: (sync) =>
    TaskManager.defineTask(TASK, async () => {
      let listening;
      const expired = new Promise((resolve) => {
        if (Platform.OS === 'ios') listening = BackgroundTask.addExpirationListener(resolve);
      });
      await sync(expired).finally(() => listening?.remove());
      return BackgroundTask.BackgroundTaskResult.Success;
    }),

  schedule: async () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
};

export default backgroundSyncService;
