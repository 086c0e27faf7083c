import { insertRows } from './sql';

const REVIEW_COLUMNS = ['reviewReasons', 'isReviewed', 'isCashVoided'];

// The agent holds this cash until a supervisor closes the sheet, which cannot count unsent attempts.
const IS_CASH_IN_HAND = `codCollectedMinor > 0 AND NOT isCashVoided AND (
  syncState = 'LOCAL' OR attempts.runSheetId IN (SELECT id FROM runSheets WHERE closedAt IS NULL)
)`;

function toRow(attempt) {
  return { ...attempt, reviewReasons: JSON.stringify(attempt.reviewReasons) };
}

async function selectAttempts(connection, condition, parameters) {
  const rows = await connection.select(
    `SELECT attempts.*, reasonCodes.label AS reasonLabel, COALESCE(consigneeName, '') AS consigneeName
     FROM attempts
     LEFT JOIN reasonCodes ON reasonCodes.code = reasonCode
     LEFT JOIN tasks ON tasks.id = taskId
     WHERE ${condition} ORDER BY attempts.rowid DESC`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    reviewReasons: JSON.parse(row.reviewReasons),
    isOwn: Boolean(row.isOwn),
    isReviewed: Boolean(row.isReviewed),
    isCashVoided: Boolean(row.isCashVoided),
  }));
}

export function listTaskAttempts(connection, taskId) {
  return selectAttempts(connection, 'taskId = ?', [taskId]);
}

export function listAttemptsInReview(connection) {
  return selectAttempts(
    connection,
    `reviewReasons <> '[]' AND NOT isReviewed
     AND attempts.runSheetId IN (SELECT id FROM runSheets WHERE closedAt IS NULL)`,
  );
}

export function listCashAttempts(connection) {
  return selectAttempts(connection, IS_CASH_IN_HAND);
}

export async function getCashInHandMinor(connection) {
  const [row] = await connection.select(
    `SELECT COALESCE(SUM(codCollectedMinor), 0) AS totalMinor FROM attempts WHERE ${IS_CASH_IN_HAND}`,
  );
  return row.totalMinor;
}

export function insertAttempts(transaction, attempts) {
  return insertRows(transaction, 'attempts', attempts.map(toRow));
}

/** What was captured never changes, so a known attempt only takes the supervisor's review. */
export function mergeDownloadedAttempts(transaction, attempts) {
  return insertRows(transaction, 'attempts', attempts.map(toRow), REVIEW_COLUMNS);
}

export function markAttemptSynced(transaction, attemptId, reviewReasons) {
  return transaction.run(
    `UPDATE attempts SET syncState = 'SYNCED', reviewReasons = ? WHERE id = ?`,
    [JSON.stringify(reviewReasons), attemptId],
  );
}

export function deleteOrphanedAttempts(transaction) {
  return transaction.run(
    `DELETE FROM attempts
     WHERE taskId NOT IN (SELECT id FROM tasks) AND runSheetId NOT IN (SELECT id FROM runSheets)`,
  );
}
