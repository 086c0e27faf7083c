import { ErrorKind } from '../constants/enums';
import { MAX_RETRY_DELAY_MS } from '../domain/backoff';
import { insertRows } from './sql';

// A retry time further ahead than the longest backoff was stored before the clock was set back.
const IS_DUE = `NOT item.isRejected AND (item.nextAttemptAt <= ? OR item.nextAttemptAt > ?)`;

function getDueParameters({ dueAt, now }) {
  return [dueAt, now + MAX_RETRY_DELAY_MS];
}

function parsePayload(row) {
  return { ...row, payload: JSON.parse(row.payload) };
}

/**
 * Appends `items`: `{id, kind, payload, taskIds}`. Records that share a task are sent in this order.
 * `actionId` groups the items that the badge counts as one.
 */
export async function enqueueItems(transaction, items, { actionId, now }) {
  const rows = items.map(({ id, kind, payload }) => ({
    id,
    kind,
    actionId,
    payload: JSON.stringify(payload),
    createdAt: now,
  }));
  await insertRows(transaction, 'queueItems', rows);

  const links = items.flatMap(({ id, taskIds }) =>
    taskIds.map((taskId) => ({ itemId: id, taskId })),
  );
  await insertRows(transaction, 'queueItemTasks', links);
}

/** Lists the due records that no earlier waiting record of the same task precedes. */
export async function listDueRecords(connection, times, limit) {
  const rows = await connection.select(
    `SELECT item.*, tasks.serverId AS serverTaskId FROM queueItems AS item
     LEFT JOIN attempts ON attempts.id = item.id
     LEFT JOIN tasks ON tasks.id = attempts.taskId
     WHERE item.kind <> 'MEDIA' AND ${IS_DUE} AND NOT EXISTS (
       SELECT 1 FROM queueItemTasks AS link
       JOIN queueItemTasks AS earlierLink ON earlierLink.taskId = link.taskId
       JOIN queueItems AS earlier ON earlier.id = earlierLink.itemId
       WHERE link.itemId = item.id AND earlier.sequence < item.sequence AND NOT earlier.isRejected
     )
     ORDER BY item.sequence LIMIT ?`,
    [...getDueParameters(times), limit],
  );
  return rows.map(parsePayload);
}

/** Returns the first due upload, with an acknowledged attempt's id and any signature copy. */
export async function getDueUpload(connection, times) {
  const [row] = await connection.select(
    `SELECT item.*, attemptId,
       (SELECT pngBase64 FROM signatureCopies WHERE mediaId = item.id) AS pngBase64
     FROM queueItems AS item
     JOIN attemptMedia ON mediaId = item.id
     JOIN attempts ON attempts.id = attemptId AND syncState = 'SYNCED'
     WHERE ${IS_DUE} ORDER BY item.sequence LIMIT 1`,
    getDueParameters(times),
  );
  return row ? parsePayload(row) : null;
}

export async function listQueueItems(connection) {
  const rows = await connection.select(
    `SELECT item.id, item.kind, item.createdAt, retryCount, nextAttemptAt, lastError,
       lastErrorDetail, isRejected, awb, taskType, outcome, media.kind AS mediaKind, bytes,
       (SELECT COUNT(*) FROM queueItemTasks WHERE itemId = item.id) AS taskCount
     FROM queueItems AS item
     LEFT JOIN media ON media.id = item.id
     LEFT JOIN attempts ON attempts.id =
       COALESCE((SELECT attemptId FROM attemptMedia WHERE mediaId = item.id LIMIT 1), item.id)
     ORDER BY item.sequence`,
  );
  return rows.map((row) => ({ ...row, isRejected: Boolean(row.isRejected) }));
}

export async function countQueuedActions(connection) {
  const [counts] = await connection.select(
    `SELECT COUNT(DISTINCT actionId) FILTER (WHERE NOT isRejected) AS pendingCount,
       COUNT(DISTINCT actionId) FILTER (WHERE isRejected) AS rejectedCount
     FROM queueItems`,
  );
  return counts;
}

export function deleteQueueItem(transaction, itemId) {
  return transaction.run('DELETE FROM queueItems WHERE id = ?', [itemId]);
}

export function postponeQueueItem(transaction, itemId, error, nextAttemptAt) {
  return transaction.run(
    `UPDATE queueItems
     SET retryCount = retryCount + 1, backoffStep = backoffStep + 1,
       nextAttemptAt = ?, lastError = ?, lastErrorDetail = ?
     WHERE id = ?`,
    [nextAttemptAt, error.kind, error.detail, itemId],
  );
}

/** Rejects `itemId`, the attempts on it if it is a sheet, and media left without an attempt. */
export async function rejectQueueItem(transaction, itemId, error) {
  const reject = (errorKind, detail, condition, parameters = []) =>
    transaction.run(
      `UPDATE queueItems SET isRejected = 1, lastError = ?, lastErrorDetail = ?
       WHERE NOT isRejected AND ${condition}`,
      [errorKind, detail, ...parameters],
    );

  await reject(error.kind, error.detail, 'id = ?', [itemId]);
  await reject(
    ErrorKind.DEPENDENCY_REJECTED,
    null,
    'id IN (SELECT id FROM attempts WHERE runSheetId = ?)',
    [itemId],
  );
  await reject(
    ErrorKind.DEPENDENCY_REJECTED,
    null,
    `kind = 'MEDIA' AND NOT EXISTS (
       SELECT 1 FROM attemptMedia WHERE mediaId = queueItems.id
         AND attemptId NOT IN (SELECT id FROM queueItems WHERE isRejected)
     )`,
  );
}

export function resetBackoff(transaction) {
  return transaction.run(
    'UPDATE queueItems SET nextAttemptAt = 0, backoffStep = 0 WHERE nextAttemptAt <> 0',
  );
}

export function restoreRejectedItems(transaction) {
  return transaction.run(
    `UPDATE queueItems SET isRejected = 0, lastError = NULL, lastErrorDetail = NULL
     WHERE isRejected`,
  );
}
