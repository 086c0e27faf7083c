import { JSON_VALUES, upsertRows } from './sql';

async function selectTasks(connection, condition, parameters) {
  const rows = await connection.select(
    `SELECT * FROM tasks WHERE ${condition} ORDER BY listIndex`,
    parameters,
  );
  return rows.map((row) => Object.assign(row, { isWithdrawn: Boolean(row.isWithdrawn) }));
}

/** Lists the tasks of today's sheets, and of earlier open sheets that still have work. */
export function listCurrentTasks(connection, today) {
  return selectTasks(
    connection,
    `NOT isWithdrawn AND runSheetId IN (
       SELECT id FROM runSheets WHERE date >= ? OR (closedAt IS NULL AND EXISTS (
         SELECT 1 FROM tasks WHERE runSheetId = runSheets.id AND NOT isWithdrawn
           AND status IN ('PENDING', 'PENDING_VERIFY')
       ))
     )`,
    [today],
  );
}

export function listOpenSheetTasks(connection) {
  return selectTasks(
    connection,
    'NOT isWithdrawn AND runSheetId IN (SELECT id FROM runSheets WHERE closedAt IS NULL)',
  );
}

export function listTasksByIds(connection, taskIds) {
  return selectTasks(connection, `id IN ${JSON_VALUES}`, [JSON.stringify(taskIds)]);
}

export function listTasksByAwbs(connection, awbs) {
  return selectTasks(connection, `awb IN ${JSON_VALUES}`, [JSON.stringify(awbs)]);
}

export function listRejectedClaims(connection) {
  return selectTasks(connection, 'claimStatus IS NOT NULL AND NOT isClaimDismissed');
}

/** Lists what a download needs to match and protect each task. */
export function listTaskStates(connection) {
  return connection.select(
    `SELECT id, serverId, awb, type, status, isWithdrawn,
       id IN (SELECT taskId FROM queueItemTasks) AS hasUnsentWork
     FROM tasks`,
  );
}

/** Returns whether the agent's own attempt has finished one of `taskIds`. Another agent's is no bar. */
export async function hasFinishedTask(connection, taskIds) {
  const rows = await connection.select(
    `SELECT 1 FROM tasks WHERE id IN ${JSON_VALUES} AND status IN ('DONE', 'FAILED')
       AND (SELECT isOwn FROM attempts WHERE taskId = tasks.id ORDER BY rowid DESC LIMIT 1)`,
    [JSON.stringify(taskIds)],
  );
  return rows.length > 0;
}

export async function getNextListIndex(connection) {
  const [row] = await connection.select('SELECT MAX(listIndex) AS listIndex FROM tasks');
  return (row.listIndex ?? -1) + 1;
}

/** Puts `tasks` on their sheets, which ends an earlier withdrawal or rejected claim. */
export function upsertTasks(transaction, tasks) {
  const rows = tasks.map((task) => ({
    id: task.id,
    serverId: task.serverId,
    runSheetId: task.runSheetId,
    listIndex: task.listIndex,
    awb: task.awb,
    type: task.type,
    consigneeName: task.consigneeName,
    phone: task.phone,
    address: task.address,
    lat: task.lat,
    lng: task.lng,
    pieces: task.pieces,
    weightKg: task.weightKg,
    paymentMode: task.paymentMode,
    codAmountMinor: task.codAmountMinor,
    status: task.status,
    attemptCount: task.attemptCount,
    isWithdrawn: false,
    claimStatus: null,
  }));
  return upsertRows(transaction, 'tasks', rows);
}

export function finishTasks(transaction, taskIds, status) {
  return transaction.run(
    `UPDATE tasks SET status = ?, attemptCount = attemptCount + 1 WHERE id IN ${JSON_VALUES}`,
    [status, JSON.stringify(taskIds)],
  );
}

/** A withdrawn task leaves the lists but keeps its row, so that an open form can still be saved. */
export function withdrawTasks(transaction, taskIds) {
  return transaction.run(`UPDATE tasks SET isWithdrawn = 1 WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(taskIds),
  ]);
}

/** `serverIdByTaskId` is an object from local keys to the ids that the server returned. */
export function setServerIds(transaction, serverIdByTaskId) {
  return transaction.run(
    'UPDATE tasks SET serverId = entry.value FROM json_each(?) AS entry WHERE tasks.id = entry.key',
    [JSON.stringify(serverIdByTaskId)],
  );
}

export function rejectClaim(transaction, { taskId, runSheetId, claimStatus }) {
  return transaction.run(
    `UPDATE tasks SET claimStatus = ?, isWithdrawn = 1, isClaimDismissed = 0
     WHERE id = ? AND runSheetId = ?`,
    [claimStatus, taskId, runSheetId],
  );
}

export function dismissRejectedClaims(transaction) {
  return transaction.run('UPDATE tasks SET isClaimDismissed = 1 WHERE claimStatus IS NOT NULL');
}

export function setLoadedDate(transaction, taskId, loadedDate) {
  return transaction.run('UPDATE tasks SET loadedDate = ? WHERE id = ?', [loadedDate, taskId]);
}

export function clearLoadedDates(transaction) {
  return transaction.run('UPDATE tasks SET loadedDate = NULL');
}
