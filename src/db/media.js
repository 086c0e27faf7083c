import { insertRows, JSON_VALUES } from './sql';

export function insertMedia(transaction, media) {
  return insertRows(transaction, 'media', [media]);
}

export function linkMedia(transaction, attempts, mediaList) {
  const links = attempts.flatMap((attempt) =>
    mediaList.map((media) => ({ attemptId: attempt.id, mediaId: media.id })),
  );
  return insertRows(transaction, 'attemptMedia', links);
}

/**
 * expo-file-system cannot flush a file, so a power loss just after Save can leave it empty. This
 * copy is as durable as the attempt, and is deleted with the queue item of the upload.
 */
export function insertSignatureCopy(transaction, mediaId, pngBase64) {
  return insertRows(transaction, 'signatureCopies', [{ mediaId, pngBase64 }]);
}

export function listTaskMedia(connection, taskId) {
  return connection.select(
    `SELECT media.id, attemptId, media.kind, path, bytes,
       CASE WHEN remoteKey IS NOT NULL THEN 'DONE' WHEN lastError IS NOT NULL THEN 'ERROR'
         ELSE 'QUEUED' END AS uploadState
     FROM attempts
     JOIN attemptMedia ON attemptId = attempts.id
     JOIN media ON media.id = mediaId
     LEFT JOIN queueItems ON queueItems.id = media.id
     WHERE taskId = ? ORDER BY media.rowid`,
    [taskId],
  );
}

export function markMediaUploaded(transaction, mediaId, remoteKey, now) {
  return transaction.run('UPDATE media SET remoteKey = ?, uploadedAt = ? WHERE id = ?', [
    remoteKey,
    now,
    mediaId,
  ]);
}

/** Lists media uploaded before `cutoff`, and media as old that no attempt and no draft uses. */
export function listExpiredMedia(connection, cutoff) {
  return connection.select(
    `SELECT id, path FROM media WHERE uploadedAt < ? OR (
       createdAt < ? AND id NOT IN (SELECT mediaId FROM attemptMedia)
       AND draftKey NOT IN (SELECT key FROM drafts)
     )`,
    [cutoff, cutoff],
  );
}

export function listUnusedDraftMedia(connection, draftKey) {
  return connection.select(
    'SELECT id, path FROM media WHERE draftKey = ? AND id NOT IN (SELECT mediaId FROM attemptMedia)',
    [draftKey],
  );
}

export function deleteMedia(transaction, mediaIds) {
  return transaction.run(`DELETE FROM media WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(mediaIds),
  ]);
}
