import { AwbRejection, PaymentMode, QueueItemKind, TaskStatus, TaskType } from '../constants/enums';
import { MAX_SELF_RUN_SHEET_TASK_COUNT } from '../constants/limits';
import { getProperty, Property, setProperty } from '../db/properties';
import { enqueueItems } from '../db/queueItems';
import { insertRunSheet } from '../db/runSheets';
import {
  dismissRejectedClaims,
  getNextListIndex,
  listTasksByAwbs,
  listTasksByIds,
  upsertTasks,
} from '../db/tasks';
import { AwbRejectedError } from '../domain/errors';
import { isCompletedTask, lookUpAwb } from './awbLookup';
import { extendStopOrder } from './stopService';

const UNVERIFIED_TASK_DETAILS = {
  consigneeName: '',
  phone: '',
  address: '',
  lat: null,
  lng: null,
  pieces: 1,
  weightKg: 0,
  paymentMode: PaymentMode.PREPAID,
  codAmountMinor: 0,
  status: TaskStatus.PENDING_VERIFY,
  attemptCount: 0,
};

/** As on the server, a task without details stays unverified, so that its form still takes cash. */
function getReopenedStatus({ status, consigneeName }) {
  if (status !== TaskStatus.FAILED) return status;
  return consigneeName === '' ? TaskStatus.PENDING_VERIFY : TaskStatus.PENDING;
}

async function listItems(connection) {
  return (await getProperty(connection, Property.SELF_RUN_SHEET_ITEMS)) ?? [];
}

function assertAwbFits(items, awb) {
  if (items.some((item) => item.awb === awb)) {
    throw new AwbRejectedError(awb, AwbRejection.DUPLICATE);
  }
  if (items.length >= MAX_SELF_RUN_SHEET_TASK_COUNT) {
    throw new AwbRejectedError(awb, AwbRejection.SHEET_FULL);
  }
}

/** Builds run sheets by hand. The unsubmitted list holds `{awb, type, task}`; `task` is null when unknown. */
export function createSelfRunSheetService(context, sync) {
  const { database, device, getToday, notifyChange } = context;

  async function updateItems(getNextItems) {
    await database.write(async (transaction) => {
      const items = getNextItems(await listItems(transaction));
      await setProperty(transaction, Property.SELF_RUN_SHEET_ITEMS, items);
    });
    await notifyChange();
  }

  async function addAwb(enteredAwb) {
    assertAwbFits(await database.read(listItems), enteredAwb);
    const { awb, claimStatus, task } = await lookUpAwb(context, enteredAwb);
    if (claimStatus in AwbRejection) throw new AwbRejectedError(awb, claimStatus);

    const item = { awb, type: task?.type ?? TaskType.DELIVERY, task };
    await updateItems((items) => {
      assertAwbFits(items, awb);
      return [item, ...items];
    });
    return item;
  }

  /** A task that the phone already holds keeps its key, so that its history and drafts follow it. */
  function toTask({ awb, type, task }, localTasks) {
    const localTask = localTasks.find(
      (candidate) => candidate.awb === awb && candidate.type === type,
    );
    if (localTask && (!localTask.isWithdrawn || isCompletedTask(localTask))) return localTask;

    const id = localTask?.id ?? task?.serverId ?? device.ids.create();
    return { ...UNVERIFIED_TASK_DETAILS, serverId: id, awb, type, ...localTask, ...task, id };
  }

  async function createRunSheet(transaction, tasks) {
    const runSheet = { id: device.ids.create(), date: getToday() };
    const firstListIndex = await getNextListIndex(transaction);
    const localTaskIds = tasks.map(({ id }) => id);
    const items = tasks.map(({ serverId, awb, type }) => ({ taskId: serverId, awb, type }));

    await insertRunSheet(transaction, { ...runSheet, source: 'SELF' });
    await upsertTasks(
      transaction,
      tasks.map((task, index) => ({
        ...task,
        runSheetId: runSheet.id,
        listIndex: firstListIndex + index,
        status: getReopenedStatus(task),
      })),
    );
    const queueItem = {
      id: runSheet.id,
      kind: QueueItemKind.RUN_SHEET,
      payload: { runSheet: { ...runSheet, items }, localTaskIds },
      taskIds: localTaskIds,
    };
    await enqueueItems(transaction, [queueItem], {
      actionId: runSheet.id,
      now: device.clock.now(),
    });
    await extendStopOrder(transaction, runSheet.date);
  }

  async function submitTasks(selectTasks) {
    await database.write(async (transaction) => {
      const tasks = await selectTasks(transaction);
      if (tasks.length > 0) await createRunSheet(transaction, tasks);
    });
    await notifyChange();
    sync.requestSync();
  }

  function submit() {
    return submitTasks(async (transaction) => {
      const items = (await listItems(transaction)).reverse();
      const awbs = items.map(({ awb }) => awb);
      const localTasks = await listTasksByAwbs(transaction, awbs);
      await setProperty(transaction, Property.SELF_RUN_SHEET_ITEMS, []);
      // A task can have been completed since it was scanned.
      return items.map((item) => toTask(item, localTasks)).filter((task) => !isCompletedTask(task));
    });
  }

  function retryTask(taskId) {
    return submitTasks(async (transaction) => {
      const tasks = await listTasksByIds(transaction, [taskId]);
      return tasks.filter(({ status }) => status === TaskStatus.FAILED);
    });
  }

  return {
    getItems: () => database.read(listItems),
    addAwb,
    removeAwb: (awb) => updateItems((items) => items.filter((item) => item.awb !== awb)),
    submit,
    retryTask,
    async dismissRejectedClaims() {
      await database.write(dismissRejectedClaims);
      await notifyChange();
    },
  };
}
