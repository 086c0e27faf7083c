import { insertRows, JSON_VALUES } from './sql';

export function insertPings(transaction, pings) {
  const rows = pings.map((ping) => ({ id: ping.id, payload: JSON.stringify(ping) }));
  return insertRows(transaction, 'pings', rows);
}

export async function listWaitingPings(connection, limit) {
  const rows = await connection.select(
    'SELECT payload FROM pings WHERE NOT isRejected ORDER BY rowid LIMIT ?',
    [limit],
  );
  return rows.map((row) => JSON.parse(row.payload));
}

export function deletePings(transaction, pingIds) {
  return transaction.run(`DELETE FROM pings WHERE id IN ${JSON_VALUES}`, [JSON.stringify(pingIds)]);
}

export function rejectPings(transaction, pingIds) {
  return transaction.run(`UPDATE pings SET isRejected = 1 WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(pingIds),
  ]);
}

export function restoreRejectedPings(transaction) {
  return transaction.run('UPDATE pings SET isRejected = 0 WHERE isRejected');
}
