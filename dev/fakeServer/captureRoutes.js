const { Router } = require('express');
const multer = require('multer');
const { ApiError, createIdReuseError, requireFields } = require('./errors');

const REJECTED_CLAIM_STATUSES = ['ALREADY_DONE', 'ASSIGNED_ELSEWHERE'];

function isClaimRejected(task, runSheet) {
  return runSheet.claimResults.some(
    ({ taskId, claimStatus }) =>
      taskId === task.id && REJECTED_CLAIM_STATUSES.includes(claimStatus),
  );
}

function getReviewReasons(body, task, hasConflict) {
  const isUnverified = task.status === 'PENDING_VERIFY';
  const hasCashDifference = Number(body.codCollected ?? 0) !== Number(task.codAmount);
  const conditions = {
    CONFLICT: hasConflict,
    REASSIGNED: !hasConflict && task.runSheetId !== body.runSheetId,
    COD_MISMATCH: body.outcome === 'DONE' && !isUnverified && hasCashDifference,
    UNVERIFIED_AWB: isUnverified,
    NO_LOCATION: body.lat == null,
    MOCK_LOCATION: body.isMockLocation,
  };
  return Object.keys(conditions).filter((reason) => conditions[reason]);
}

function recordAttempt(store, { user, body, hasForcedConflict }) {
  const task = store.tasks.get(body.taskId);
  const runSheet = store.runSheets.get(body.runSheetId);
  if (!task || runSheet?.agentId !== user.id) {
    const detail = `taskId=${body.taskId} is not on runSheetId=${body.runSheetId}`;
    throw new ApiError(404, 'NOT_FOUND', detail);
  }
  const hasRejectedClaim = isClaimRejected(task, runSheet);
  const hasConflict =
    hasForcedConflict || hasRejectedClaim || ['DONE', 'FAILED'].includes(task.status);
  const reviewReasons = getReviewReasons(body, task, hasConflict);
  const { isMockLocation, ...fields } = body;
  store.addAttempt({ ...fields, agentId: user.id, reviewReasons });

  if (!hasRejectedClaim) {
    const setsStatus = !hasConflict && (body.outcome === 'DONE' || task.runSheetId === runSheet.id);
    const status = setsStatus ? body.outcome : task.status;
    store.updateTask(task, { status, attemptCount: task.attemptCount + 1 });
  }
  return { id: body.id, taskStatus: task.status, reviewReasons };
}

function createCaptureRoutes(store) {
  const router = Router();
  const resultsByAttemptId = new Map();

  router.post('/attempts', (request, response) => {
    const { body } = request;
    requireFields(body, ['id', 'taskId', 'runSheetId', 'outcome', 'capturedAt']);
    const storedAttempt = store.attempts.get(body.id);
    if (!storedAttempt) {
      resultsByAttemptId.set(body.id, recordAttempt(store, request));
    } else if (storedAttempt.taskId !== body.taskId) {
      throw createIdReuseError(body.id);
    }
    const result = resultsByAttemptId.get(body.id);
    const successStatus = storedAttempt ? 200 : 201;
    response.status(result.reviewReasons.includes('CONFLICT') ? 409 : successStatus).json(result);
  });

  router.post('/media', multer().single('file'), ({ user, body, file }, response) => {
    requireFields({ ...body, file }, ['id', 'attemptId', 'kind', 'file']);
    const { id, attemptId, kind } = body;
    const attempt = store.attempts.get(attemptId);
    if (attempt?.agentId !== user.id) {
      throw new ApiError(404, 'NOT_FOUND', `attemptId=${attemptId} does not exist`);
    }
    if (![attempt.signatureMediaId, attempt.podMediaId, ...attempt.photoMediaIds].includes(id)) {
      const detail = `attemptId=${attemptId} does not reference id=${id}`;
      throw new ApiError(422, 'INVALID_REQUEST', detail);
    }
    const isReplay = store.media.has(id);
    const remoteKey = `${store.hub.id}/${id}`;
    if (!isReplay) {
      const fileFields = { bytes: file.size, contentType: file.mimetype, content: file.buffer };
      store.media.set(id, { id, attemptId, kind, remoteKey, ...fileFields });
    }
    response.status(isReplay ? 200 : 201).json({ id, remoteKey });
  });

  router.get('/media/:id', ({ user, params }, response) => {
    const media = store.media.get(params.id);
    if (store.attempts.get(media?.attemptId)?.agentId !== user.id) {
      throw new ApiError(404, 'NOT_FOUND', `id=${params.id} does not exist`);
    }
    response.type(media.contentType).send(media.content);
  });

  router.post('/pings', ({ user, body }, response) => {
    requireFields(body, ['pings']);
    body.pings.forEach((ping) => requireFields(ping, ['id', 'lat', 'lng', 'at']));
    const newPings = body.pings.filter(({ id }) => !store.pings.has(id));
    newPings.forEach((ping) => store.pings.set(ping.id, { ...ping, agentId: user.id }));
    const pingIds = body.pings.map(({ id }) => id);
    response.status(newPings.length > 0 ? 201 : 200).json({ pingIds });
  });

  return router;
}

module.exports = { createCaptureRoutes };
