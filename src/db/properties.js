import { upsertRows } from './sql';

export const Property = Object.freeze({
  DOWNLOAD_DATE: 'downloadDate',
  DOWNLOAD_ETAG: 'downloadEtag',
  LAST_PING_FIX: 'lastPingFix',
  LAST_SYNCED_AT: 'lastSyncedAt',
  PURGE_DATE: 'purgeDate',
  REASON_CODES_DATE: 'reasonCodesDate',
  SELF_RUN_SHEET_ITEMS: 'selfRunSheetItems',
  STOP_ORDER: 'stopOrder',
  SYNC_SCHEDULE: 'syncSchedule',
  UNEXPECTED_AWBS: 'unexpectedAwbs',
});

/** Returns the JSON value stored under `key`, or null. */
export async function getProperty(connection, key) {
  const [row] = await connection.select('SELECT value FROM properties WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export function setProperty(transaction, key, value) {
  return upsertRows(transaction, 'properties', [{ key, value: JSON.stringify(value) }]);
}
