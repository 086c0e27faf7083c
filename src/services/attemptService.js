import { Mutex } from 'async-mutex';

import { toLocalAttempt, toLocationFields } from '../api/mappers';
import {
  DraftForm,
  MediaKind,
  Outcome,
  PaymentMode,
  QueueItemKind,
  SyncState,
} from '../constants/enums';
import { insertAttempts } from '../db/attempts';
import { deleteDraftsOfTasks } from '../db/drafts';
import { insertSignatureCopy, linkMedia } from '../db/media';
import { enqueueItems } from '../db/queueItems';
import { finishTasks, hasFinishedTask, listTasksByIds } from '../db/tasks';
import { isSigned, validateCompletion, validateFailure } from '../domain/attemptValidation';
import { InvalidAttemptError, TaskFinishedError } from '../domain/errors';
import { toDecimalAmount } from '../domain/money';
import { isPickup } from '../domain/tasks';
import { cleanText } from '../domain/text';
import { removeUnusedDraftMedia, storeMediaFile } from './mediaFiles';

function assertValid(fieldErrors) {
  if (Object.keys(fieldErrors).length > 0) throw new InvalidAttemptError(fieldErrors);
}

/** The confirmed total of a bulk delivery equals the sum of its tasks, so each takes its own amount. */
function getCollectedAmount(task, { taskIds, codCollectedMinor }) {
  const ownAmountMinor = task.paymentMode === PaymentMode.COD ? task.codAmountMinor : null;
  const amountMinor = taskIds.length > 1 ? ownAmountMinor : (codCollectedMinor ?? null);
  return amountMinor === null ? null : toDecimalAmount(amountMinor);
}

export function createAttemptService(context, sync) {
  const { database, device, formatters, notifyChange } = context;
  // A second press of Save waits for the first, and then finds its tasks finished.
  const saveMutex = new Mutex();

  function loadUnfinishedTasks(taskIds) {
    return database.read(async (connection) => {
      if (await hasFinishedTask(connection, taskIds)) {
        throw new TaskFinishedError(`An attempt exists already: taskIds=${taskIds}`);
      }
      return listTasksByIds(connection, taskIds);
    });
  }

  /** Writes the attempts, the task status and the queue rows in one transaction. */
  async function commitAttempts({ draft, tasks, outcome, fix, mediaList, getFields }) {
    const now = device.clock.now();
    const actionId = device.ids.create();
    const attempts = tasks.map((task) => ({
      id: device.ids.create(),
      runSheetId: task.runSheetId,
      outcome,
      capturedAt: new Date(now).toISOString(),
      bulkGroupId: tasks.length > 1 ? actionId : null,
      ...toLocationFields(fix),
      ...getFields(task),
    }));
    const attemptRows = attempts.map((attempt, index) =>
      toLocalAttempt(attempt, tasks[index], { isOwn: true, syncState: SyncState.LOCAL }),
    );
    const queueItems = [
      ...attempts.map((attempt, index) => ({
        id: attempt.id,
        kind: QueueItemKind.ATTEMPT,
        payload: attempt,
        taskIds: [tasks[index].id],
      })),
      ...mediaList.map(({ id, kind, path }) => ({
        id,
        kind: QueueItemKind.MEDIA,
        payload: { kind, path },
        taskIds: [],
      })),
    ];

    await database.write(async (transaction) => {
      await insertAttempts(transaction, attemptRows);
      await linkMedia(transaction, attempts, mediaList);
      await finishTasks(transaction, draft.taskIds, outcome);
      await enqueueItems(transaction, queueItems, { actionId, now });
      for (const { id, pngBase64 } of mediaList) {
        if (pngBase64) await insertSignatureCopy(transaction, id, pngBase64);
      }
      await deleteDraftsOfTasks(transaction, draft.taskIds);
    });
    await removeUnusedDraftMedia(context, draft);
    await notifyChange();
    sync.requestSync();
  }

  async function storeSignature(draft, signature) {
    if (!isSigned(signature)) return null;
    const { pngBase64 } = signature;
    const media = await storeMediaFile(context, {
      draft,
      kind: MediaKind.SIGNATURE,
      writeFile: (path) => device.files.writeBase64(path, pngBase64),
    });
    return { ...media, pngBase64 };
  }

  async function saveCompletion(completion) {
    const { taskIds, receiverName, relation, signature, podMedia, fix } = completion;
    const draft = { form: DraftForm.COMPLETION, taskIds };
    const tasks = await loadUnfinishedTasks(taskIds);
    assertValid(validateCompletion({ ...completion, tasks }, formatters.formatMoney));

    const signatureMedia = await storeSignature(draft, signature);
    await commitAttempts({
      draft,
      tasks,
      outcome: Outcome.DONE,
      fix,
      mediaList: [signatureMedia, podMedia].filter(Boolean),
      getFields: (task) => ({
        receiverName: cleanText(receiverName),
        relation: isPickup(task) ? null : relation,
        codCollected: getCollectedAmount(task, completion),
        signatureMediaId: signatureMedia?.id ?? null,
        podMediaId: podMedia?.id ?? null,
      }),
    });
  }

  async function saveFailure({ taskId, reasonCode, remark, reattemptDate, photos, fix }) {
    const tasks = await loadUnfinishedTasks([taskId]);
    assertValid(validateFailure({ reasonCode, remark, photos }));

    await commitAttempts({
      draft: { form: DraftForm.FAILURE, taskIds: [taskId] },
      tasks,
      outcome: Outcome.FAILED,
      fix,
      mediaList: photos,
      getFields: () => ({
        reasonCode,
        remark: cleanText(remark ?? '') || null,
        reattemptDate: reattemptDate ?? null,
        photoMediaIds: photos.map(({ id }) => id),
      }),
    });
  }

  return {
    saveCompletion: (completion) => saveMutex.runExclusive(() => saveCompletion(completion)),
    saveFailure: (failure) => saveMutex.runExclusive(() => saveFailure(failure)),
  };
}
