import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';

export const SYNC_TASK_NAME = 'doorstamp-sync';

// The shortest period that WorkManager allows.
const INTERVAL_MINUTES = 15;

export const backgroundSync = {
  register: () => registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(SYNC_TASK_NAME),
};
