import { upsertRows } from './sql';

/** A retired code applies to nothing, and keeps its label for the attempt history. */
export async function replaceReasonCodes(transaction, reasonCodes) {
  await transaction.run(`UPDATE reasonCodes SET appliesTo = '[]'`);
  const rows = reasonCodes.map(({ code, label, appliesTo }, listIndex) => ({
    code,
    label,
    appliesTo: JSON.stringify(appliesTo),
    listIndex,
  }));
  await upsertRows(transaction, 'reasonCodes', rows);
}

/** `category` is DELIVERY or PICKUP. */
export function listReasonCodes(connection, category) {
  return connection.select(
    `SELECT code, label FROM reasonCodes
     WHERE ? IN (SELECT value FROM json_each(appliesTo)) ORDER BY listIndex`,
    [category],
  );
}
