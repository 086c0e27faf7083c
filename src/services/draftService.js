import { deleteDraft, getDraftValues, upsertDraft } from '../db/drafts';
import { hasFinishedTask } from '../db/tasks';
import { removeUnusedDraftMedia, storeMediaFile } from './mediaFiles';

/** Keeps unfinished forms. A `draft` is `{form, taskIds}`. */
export function createDraftService(context) {
  const { database, device, notifyChange } = context;

  return {
    get: (draft) => database.read((connection) => getDraftValues(connection, draft)),

    async save(draft, formValues) {
      const isNew = await database.write(async (transaction) => {
        // An autosave can arrive after the attempt that it belongs to.
        if (await hasFinishedTask(transaction, draft.taskIds)) return false;
        const previousValues = await getDraftValues(transaction, draft);
        await upsertDraft(transaction, draft, formValues, device.clock.now());
        return previousValues === null;
      });
      if (isNew) await notifyChange();
    },

    async discard(draft) {
      await database.write((transaction) => deleteDraft(transaction, draft));
      await notifyChange();
      await removeUnusedDraftMedia(context, draft);
    },

    /** Moves a camera image out of the cache, which Android may purge at any time. */
    storeImage: (draft, { kind, sourceUri }) =>
      storeMediaFile(context, {
        draft,
        kind,
        writeFile: (path) => device.files.moveToDocuments(sourceUri, path),
      }),
  };
}
