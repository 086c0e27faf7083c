import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getServices } from '../services';
import { logError } from '../utils/logError';
import { SYNC_TASK_NAME } from './backgroundSync';
import { device } from './index';
import { LOCATION_TASK_NAME, toFix } from './location';

// Both tasks are defined at module scope: a headless start mounts no component, and an event for
// a task that is not defined unregisters that task.

defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
  if (error) {
    logError(error);
    return;
  }
  await getServices(device).background.handleLocationFixes(data.locations.map(toFix));
});

defineTask(SYNC_TASK_NAME, async () => {
  try {
    await getServices(device).background.handleSyncTask();
    return BackgroundTaskResult.Success;
  } catch (error) {
    logError(error);
    return BackgroundTaskResult.Failed;
  }
});
