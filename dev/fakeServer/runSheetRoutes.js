const { hash } = require('node:crypto');
const { Router } = require('express');
const { createIdReuseError, requireFields } = require('./errors');
const reasonCodes = require('./reasonCodes.json');

const TASK_TYPES_BY_PREFERENCE = ['DELIVERY', 'FORWARD_PICKUP', 'REVERSE_PICKUP'];
const UNVERIFIED_TASK_FIELDS = {
  consigneeName: '',
  phone: '',
  address: '',
  weightKg: 0,
  status: 'PENDING_VERIFY',
};

function getClaimStatus(store, task, agentId) {
  if (!task) return 'UNKNOWN_AWB';
  if (task.status === 'DONE') return 'ALREADY_DONE';
  const runSheet = store.runSheets.get(task.runSheetId);
  const isHeldByOtherAgent = runSheet?.status === 'OPEN' && runSheet.agentId !== agentId;
  return isHeldByOtherAgent ? 'ASSIGNED_ELSEWHERE' : 'LINKED';
}

function claimItem(store, runSheet, { taskId, awb, type: requestedType }) {
  const type = requestedType ?? 'DELIVERY';
  const task = store.findTask(awb, type);
  const claimStatus = getClaimStatus(store, task, runSheet.agentId);
  if (claimStatus === 'UNKNOWN_AWB') {
    store.addTask({ id: taskId, runSheetId: runSheet.id, awb, type, ...UNVERIFIED_TASK_FIELDS });
  } else if (claimStatus === 'LINKED') {
    store.moveTask(task, runSheet.id);
  }
  return { awb, claimStatus, taskId: task?.id ?? taskId };
}

function createRunSheetRoutes(store) {
  const router = Router();

  router.get('/runsheets', ({ user, query, headers }, response) => {
    const date = query.date ?? store.getDate();
    const runSheets = [...store.runSheets.values()]
      .filter((sheet) => sheet.agentId === user.id)
      .filter((sheet) => sheet.date === date || (sheet.date < date && sheet.status === 'OPEN'))
      .map((sheet) => store.serializeRunSheet(sheet));
    // Express's own check ignores If-None-Match under `Cache-Control: no-cache`, which fetch adds.
    const etag = `"${hash('sha256', JSON.stringify(runSheets))}"`;
    response.set('ETag', etag);
    if (headers['if-none-match'] === etag) response.status(304).end();
    else response.json({ runSheets });
  });

  router.post('/runsheets', ({ user, body }, response) => {
    requireFields(body, ['id', 'date', 'items']);
    const { id, items } = body;
    const storedSheet = store.runSheets.get(id);
    if (storedSheet) {
      const joinAwbs = (records) => records.map(({ awb }) => awb).join();
      const hasSameItems = joinAwbs(storedSheet.claimResults) === joinAwbs(items);
      if (storedSheet.agentId !== user.id || !hasSameItems) throw createIdReuseError(id);
      response.json({ id, results: storedSheet.claimResults });
      return;
    }
    const date = body.date > store.getDate() ? store.getDate() : body.date;
    const runSheet = store.addRunSheet({ id, agentId: user.id, date, source: 'SELF' });
    runSheet.claimResults = items.map((item) => claimItem(store, runSheet, item));
    response.status(201).json({ id, results: runSheet.claimResults });
  });

  router.get('/tasks/lookup', ({ user, query }, response) => {
    requireFields(query, ['awb']);
    const legs = TASK_TYPES_BY_PREFERENCE.map((type) => store.findTask(query.awb, type));
    const task = legs.find(Boolean);
    const claimStatus = getClaimStatus(store, task, user.id);
    response.json({
      claimStatus,
      task: claimStatus === 'LINKED' ? store.serializeTask(task) : null,
    });
  });

  router.get('/reason-codes', (request, response) => {
    response.json({ items: reasonCodes });
  });

  return router;
}

module.exports = { createRunSheetRoutes };
