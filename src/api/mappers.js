import { SyncState } from '../constants/enums';
import { parseDecimalAmount } from '../domain/money';

/** Returns a task of the API in the phone's form, without a local key. */
export function toTaskDetails({ id, codAmount, attempts: _attempts, ...details }) {
  return { ...details, serverId: id, codAmountMinor: parseDecimalAmount(codAmount) };
}

/** Returns the local row of an attempt in the API's form. `task` has the local `id`, `awb` and `type`. */
export function toLocalAttempt(attempt, task, { isOwn, syncState = SyncState.SYNCED }) {
  return {
    id: attempt.id,
    taskId: task.id,
    runSheetId: attempt.runSheetId,
    awb: task.awb,
    taskType: task.type,
    isOwn,
    outcome: attempt.outcome,
    receiverName: attempt.receiverName,
    relation: attempt.relation,
    codCollectedMinor: attempt.codCollected ? parseDecimalAmount(attempt.codCollected) : null,
    reasonCode: attempt.reasonCode,
    remark: attempt.remark,
    reattemptDate: attempt.reattemptDate,
    photoCount: attempt.photoMediaIds?.length ?? 0,
    accuracyM: attempt.accuracyM,
    capturedAt: Date.parse(attempt.capturedAt),
    bulkGroupId: attempt.bulkGroupId,
    syncState,
    reviewReasons: attempt.reviewReasons ?? [],
    isReviewed: attempt.isReviewed ?? false,
    isCashVoided: attempt.isCashVoided ?? false,
  };
}

/** Without a fix the coordinates are null, never 0,0. */
export function toLocationFields(fix) {
  return {
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    isMockLocation: fix?.isMock ?? false,
  };
}
