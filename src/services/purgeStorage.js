import { DAY_MS } from '../constants/durations';
import { deleteOrphanedAttempts } from '../db/attempts';
import { listExpiredMedia } from '../db/media';
import { getProperty, Property, setProperty } from '../db/properties';
import { deleteClosedRunSheets } from '../db/runSheets';
import { removeMediaFiles } from './mediaFiles';

const RETENTION_MS = 7 * DAY_MS;

/** Once a day, removes acknowledged media and closed sheets older than the retention period. */
export async function purgeStorage(context) {
  const { database, device, getToday, notifyChange } = context;
  const today = getToday();
  const purgeDate = await database.read((connection) =>
    getProperty(connection, Property.PURGE_DATE),
  );
  if (purgeDate === today) return;

  const cutoff = device.clock.now() - RETENTION_MS;
  const expiredMedia = await database.read((connection) => listExpiredMedia(connection, cutoff));
  await removeMediaFiles(context, expiredMedia);
  await database.write(async (transaction) => {
    await deleteClosedRunSheets(transaction, cutoff);
    await deleteOrphanedAttempts(transaction);
    // A clock that is ahead also purges today's closed sheets, which a 304 would not bring back.
    await setProperty(transaction, Property.DOWNLOAD_ETAG, null);
    await setProperty(transaction, Property.PURGE_DATE, today);
  });
  await notifyChange();
}
