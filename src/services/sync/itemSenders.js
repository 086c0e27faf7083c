import { ClaimStatus, ErrorKind, MediaKind, QueueItemKind } from '../../constants/enums';
import { markAttemptSynced } from '../../db/attempts';
import { markMediaUploaded } from '../../db/media';
import { Property, setProperty } from '../../db/properties';
import { rejectClaim, setServerIds } from '../../db/tasks';
import { ApiError } from '../../domain/errors';

const ACCEPTED_CLAIM_STATUSES = [ClaimStatus.LINKED, ClaimStatus.UNKNOWN_AWB];

/** Downloads skipped the record's tasks while it was queued, so the next one must not be a 304. */
function clearDownloadEtag(transaction) {
  return setProperty(transaction, Property.DOWNLOAD_ETAG, null);
}

const attemptSender = {
  send: ({ api }, item, signal) =>
    api.sendAttempt({ ...item.payload, taskId: item.serverTaskId }, signal),

  async acknowledge(transaction, item, { reviewReasons }) {
    await markAttemptSynced(transaction, item.id, reviewReasons);
    await clearDownloadEtag(transaction);
  },
};

const runSheetSender = {
  send: ({ api }, item, signal) => api.sendRunSheet(item.payload.runSheet, signal),

  async acknowledge(transaction, item, { results }) {
    const { localTaskIds } = item.payload;
    const serverIdEntries = results.map(({ taskId }, index) => [localTaskIds[index], taskId]);
    await setServerIds(transaction, Object.fromEntries(serverIdEntries));

    for (const [index, { claimStatus }] of results.entries()) {
      if (ACCEPTED_CLAIM_STATUSES.includes(claimStatus)) continue;
      await rejectClaim(transaction, {
        taskId: localTaskIds[index],
        runSheetId: item.id,
        claimStatus,
      });
    }
    await clearDownloadEtag(transaction);
  },
};

const mediaSender = {
  async send({ api, device }, { id, attemptId, pngBase64, payload: { kind, path } }, signal) {
    if (pngBase64) await device.files.writeBase64(path, pngBase64);
    // Android would report a missing file as a network error, to be retried forever.
    if (!(await device.files.exists(path))) throw new ApiError(ErrorKind.FILE_MISSING);

    const filePart = await device.files.getUploadPart(path, {
      name: path.split('/').at(-1),
      type: kind === MediaKind.SIGNATURE ? 'image/png' : 'image/jpeg',
    });
    return api.uploadMedia({ id, attemptId, kind, filePart }, signal);
  },

  acknowledge: (transaction, item, { remoteKey }, now) =>
    markMediaUploaded(transaction, item.id, remoteKey, now),
};

/** For each kind of queue item: how to send it, and what to store when the server has it. */
export const ITEM_SENDERS = {
  [QueueItemKind.ATTEMPT]: attemptSender,
  [QueueItemKind.RUN_SHEET]: runSheetSender,
  [QueueItemKind.MEDIA]: mediaSender,
};
