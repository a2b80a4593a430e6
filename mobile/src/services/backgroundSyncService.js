import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'rental-checklist-sync';
// The least that Android allows. iOS treats it as a hint.
const INTERVAL_MINUTES = 15;

const backgroundSyncService = {
  define: (sync) =>
    TaskManager.defineTask(TASK, async () => {
      await sync();
      return BackgroundTask.BackgroundTaskResult.Success;
    }),

  schedule: async () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
};

export default backgroundSyncService;
