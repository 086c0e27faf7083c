import { ErrorKind } from '../../constants/enums';
import {
  deleteQueueItem,
  getDueUpload,
  listDueRecords,
  postponeQueueItem,
  rejectQueueItem,
} from '../../db/queueItems';
import { getRetryDelayMs } from '../../domain/backoff';
import { ApiError } from '../../domain/errors';
import { ITEM_SENDERS } from './itemSenders';

const MAX_CONCURRENT_RECORDS = 4;
const PERMANENT_ERROR_KINDS = [ErrorKind.REJECTED, ErrorKind.FILE_MISSING];

/** An abort or a 401 says nothing about the item: it ends the run and leaves the item due. */
function isItemFailure(error) {
  return error instanceof ApiError && error.kind !== ErrorKind.UNAUTHORIZED;
}

async function storeResult(transaction, item, { status, value, reason }, now) {
  if (status === 'fulfilled') {
    await ITEM_SENDERS[item.kind].acknowledge(transaction, item, value, now);
    await deleteQueueItem(transaction, item.id);
  } else if (PERMANENT_ERROR_KINDS.includes(reason.kind)) {
    await rejectQueueItem(transaction, item.id, reason);
  } else if (isItemFailure(reason)) {
    await postponeQueueItem(transaction, item.id, reason, now + getRetryDelayMs(item.backoffStep));
  }
}

async function sendItems(context, items, signal) {
  const results = await Promise.allSettled(
    items.map((item) => ITEM_SENDERS[item.kind].send(context, item, signal)),
  );
  await context.database.write(async (transaction) => {
    for (const [index, item] of items.entries()) {
      await storeResult(transaction, item, results[index], context.device.clock.now());
    }
  });
  await context.notifyChange();

  const interruption = results.find(({ reason }) => reason && !isItemFailure(reason));
  if (interruption) throw interruption.reason;
}

/** An item that fails during a run is not due again in it, so it cannot starve the items behind it. */
function getDueTimes({ device }, run) {
  const now = device.clock.now();
  return { now, dueAt: Math.min(run.startedAt, now) };
}

/** Sends due records until none is left or the network is gone. `run` is `{startedAt, signal}`. */
export async function sendRecords(context, run) {
  while (await context.device.network.isConnected()) {
    const records = await context.database.read((connection) =>
      listDueRecords(connection, getDueTimes(context, run), MAX_CONCURRENT_RECORDS),
    );
    if (records.length === 0) return;
    await sendItems(context, records, run.signal);
  }
}

/** Uploads the first due file. Resolves with false when there is none. */
export async function sendNextUpload(context, run) {
  const upload = await context.database.read((connection) =>
    getDueUpload(connection, getDueTimes(context, run)),
  );
  if (!upload) return false;

  context.syncStore.setState({ uploadingMediaId: upload.id });
  try {
    await sendItems(context, [upload], run.signal);
  } finally {
    context.syncStore.setState({ uploadingMediaId: null });
  }
  return true;
}

export function hasDueItems(context) {
  const times = getDueTimes(context, { startedAt: Infinity });
  return context.database.read(
    async (connection) =>
      (await listDueRecords(connection, times, 1)).length > 0 ||
      (await getDueUpload(connection, times)) !== null,
  );
}
