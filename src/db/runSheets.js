import { insertRows, JSON_VALUES } from './sql';

export function insertRunSheet(transaction, runSheet) {
  return insertRows(transaction, 'runSheets', [runSheet]);
}

/** Stores the downloaded sheets, and closes every other sheet but those that are still unsent. */
export async function replaceRunSheets(transaction, runSheets, now) {
  const rows = runSheets.map(({ id, date, source }) => ({ id, date, source }));
  await insertRows(transaction, 'runSheets', rows, ['date']);

  const openIds = runSheets.filter(({ status }) => status === 'OPEN').map(({ id }) => id);
  await transaction.run(
    `UPDATE runSheets SET closedAt = IIF(id IN ${JSON_VALUES}, NULL, COALESCE(closedAt, ?))
     WHERE id NOT IN (SELECT id FROM queueItems)`,
    [JSON.stringify(openIds), now],
  );
}

/** Deletes the sheets closed before `cutoff` with their tasks, unless they hold unsent work or a draft. */
export function deleteClosedRunSheets(transaction, cutoff) {
  return transaction.run(
    `DELETE FROM runSheets WHERE closedAt < ? AND id NOT IN (
       SELECT runSheetId FROM tasks WHERE id IN (SELECT taskId FROM queueItemTasks)
       UNION SELECT runSheetId FROM tasks
         WHERE id IN (SELECT value FROM drafts, json_each(drafts.taskIds))
       UNION SELECT runSheetId FROM attempts WHERE id IN (SELECT id FROM queueItems)
       UNION SELECT runSheetId FROM attempts JOIN attemptMedia ON attemptId = attempts.id
         WHERE mediaId IN (SELECT id FROM queueItems)
     )`,
    [cutoff],
  );
}
