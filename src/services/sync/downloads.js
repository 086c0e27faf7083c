import { AppEvent } from '../../constants/enums';
import { getProperty, Property, setProperty } from '../../db/properties';
import { replaceReasonCodes } from '../../db/reasonCodes';
import { extendStopOrder } from '../stopService';
import { applyDownload } from './applyDownload';

export async function downloadRunSheets(context, signal) {
  const { api, database, device, events, getToday, notifyChange, user } = context;
  const [etag, previousDate] = await database.read(async (connection) => [
    await getProperty(connection, Property.DOWNLOAD_ETAG),
    await getProperty(connection, Property.DOWNLOAD_DATE),
  ]);
  const today = getToday();
  const download = await api.getRunSheets(previousDate === today ? etag : null, signal);
  if (!download) return;

  const changes = await database.write(async (transaction) => {
    const counts = await applyDownload(transaction, download.runSheets, {
      userId: user.id,
      now: device.clock.now(),
    });
    if (counts.addedCount > 0) await extendStopOrder(transaction, today);
    await setProperty(transaction, Property.DOWNLOAD_ETAG, download.etag);
    await setProperty(transaction, Property.DOWNLOAD_DATE, today);
    return counts;
  });
  await notifyChange();

  const isFirstDownload = previousDate === null;
  if (!isFirstDownload && changes.addedCount + changes.withdrawnCount > 0) {
    events.emit(AppEvent.ASSIGNMENTS_CHANGED, changes);
  }
}

/** Refreshes the cached reason codes once a day. */
export async function downloadReasonCodes({ api, database, getToday, notifyChange }, signal) {
  const today = getToday();
  const downloadDate = await database.read((connection) =>
    getProperty(connection, Property.REASON_CODES_DATE),
  );
  if (downloadDate === today) return;

  const { items } = await api.getReasonCodes(signal);
  await database.write(async (transaction) => {
    await replaceReasonCodes(transaction, items);
    await setProperty(transaction, Property.REASON_CODES_DATE, today);
  });
  await notifyChange();
}
