import { QueueItemKind, TaskStatus, TaskType } from '../constants/enums';
import {
  getCashInHandMinor,
  listAttemptsInReview,
  listCashAttempts,
  listTaskAttempts,
} from '../db/attempts';
import { getNewestDraft } from '../db/drafts';
import { listTaskMedia } from '../db/media';
import { getProperty, Property } from '../db/properties';
import { listQueueItems } from '../db/queueItems';
import { listReasonCodes } from '../db/reasonCodes';
import { listOpenSheetTasks, listRejectedClaims, listTasksByIds } from '../db/tasks';
import { isOpenTask, isPickup } from '../domain/tasks';
import { listOrderedTasks } from './stopService';

/** Reads what the screens show. Nothing here waits for the network. */
export function createQueryService({ database, getToday }) {
  return {
    getWorkday: () =>
      database.read(async (connection) => {
        const today = getToday();
        const { tasks, hasStopOrder } = await listOrderedTasks(connection, today);
        return {
          today,
          hasDownloaded: (await getProperty(connection, Property.DOWNLOAD_DATE)) === today,
          hasStopOrder,
          tasks: tasks.map((task, index) => ({
            ...task,
            stopNumber: isOpenTask(task) ? index + 1 : null,
            isLoaded: task.loadedDate === today,
          })),
          cashInHandMinor: await getCashInHandMinor(connection),
          rejectedClaims: await listRejectedClaims(connection),
          draft: await getNewestDraft(connection),
        };
      }),

    getTasks: (taskIds) => database.read((connection) => listTasksByIds(connection, taskIds)),

    getAttemptHistory: (taskId) =>
      database.read(async (connection) => {
        const mediaList = await listTaskMedia(connection, taskId);
        const attempts = await listTaskAttempts(connection, taskId);
        return attempts.map((attempt) => ({
          ...attempt,
          media: mediaList.filter(({ attemptId }) => attemptId === attempt.id),
        }));
      }),

    getReasonCodes: (taskType) =>
      database.read((connection) =>
        listReasonCodes(connection, taskType === TaskType.DELIVERY ? 'DELIVERY' : 'PICKUP'),
      ),

    getSyncQueue: () =>
      database.read(async (connection) => {
        const items = await listQueueItems(connection);
        return {
          records: items.filter(({ kind }) => kind !== QueueItemKind.MEDIA),
          uploads: items.filter(({ kind }) => kind === QueueItemKind.MEDIA),
          reviews: await listAttemptsInReview(connection),
          rejectedClaims: await listRejectedClaims(connection),
        };
      }),

    getDaySummary: () =>
      database.read(async (connection) => {
        const tasks = await listOpenSheetTasks(connection);
        const isDone = (task) => task.status === TaskStatus.DONE;
        return {
          cashEntries: await listCashAttempts(connection),
          cashTotalMinor: await getCashInHandMinor(connection),
          parcelsToReturn: tasks.filter((task) => !isPickup(task) && !isDone(task)),
          pickupsCollected: tasks.filter((task) => isPickup(task) && isDone(task)),
        };
      }),
  };
}
