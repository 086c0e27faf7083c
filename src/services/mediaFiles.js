import { MediaKind } from '../constants/enums';
import { getDraftKey } from '../db/drafts';
import { deleteMedia, insertMedia, listUnusedDraftMedia } from '../db/media';
import { StorageError } from '../domain/errors';
import { logError } from '../utils/logError';

/** Stores a file in the agent's directory through `writeFile(path)`, which resolves with its size. */
export async function storeMediaFile({ database, device, user }, { draft, kind, writeFile }) {
  const id = device.ids.create();
  const path = `${user.id}/${id}.${kind === MediaKind.SIGNATURE ? 'png' : 'jpg'}`;
  try {
    const media = { id, kind, path, bytes: await writeFile(path) };
    const row = { ...media, draftKey: getDraftKey(draft), createdAt: device.clock.now() };
    await database.write((transaction) => insertMedia(transaction, row));
    return media;
  } catch (cause) {
    await device.files.remove(path).catch(logError);
    throw new StorageError(`Cannot store media: path=${path}`, { cause });
  }
}

/** Files go before their rows, so that an interruption leaves nothing that a later purge cannot find. */
export async function removeMediaFiles({ database, device }, mediaList) {
  if (mediaList.length === 0) return;
  for (const { path } of mediaList) await device.files.remove(path);
  const mediaIds = mediaList.map(({ id }) => id);
  await database.write((transaction) => deleteMedia(transaction, mediaIds));
}

/** Removes the images of `draft` that no attempt uses. What a failure leaves, the purge removes. */
export async function removeUnusedDraftMedia(context, draft) {
  try {
    const mediaList = await context.database.read((connection) =>
      listUnusedDraftMedia(connection, getDraftKey(draft)),
    );
    await removeMediaFiles(context, mediaList);
  } catch (error) {
    logError(error);
  }
}
