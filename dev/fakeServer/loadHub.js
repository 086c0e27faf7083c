const dayjs = require('dayjs');

dayjs.extend(require('dayjs/plugin/utc'));
dayjs.extend(require('dayjs/plugin/timezone'));

function loadAttempt(store, task, agentId, { daysAgo, time, ...fields }) {
  const date = store.getDate(daysAgo);
  const capturedAt = dayjs.tz(`${date} ${time}`, store.hub.timeZone).toISOString();
  const runSheet = store.getOrAddAssignedRunSheet(agentId, date, daysAgo > 0 ? 'CLOSED' : 'OPEN');
  const isDone = fields.outcome === 'DONE';
  store.addAttempt({
    taskId: task.id,
    runSheetId: runSheet.id,
    agentId,
    capturedAt,
    receivedAt: capturedAt,
    codCollected: isDone && task.paymentMode === 'COD' ? task.codAmount : null,
    lat: task.lat,
    lng: task.lng,
    ...fields,
  });
  task.attemptCount += 1;
  // A failure on an earlier date leaves the task PENDING on today's run sheet.
  if (isDone || daysAgo === 0) {
    store.updateTask(task, { status: fields.outcome, runSheetId: runSheet.id });
  }
}

/** Fills `store` from an object with the shape of dev/demo/hub.json. */
function loadHub(store, { password, users, tasks = [] }) {
  users.forEach((user) => store.addUser({ password, ...user }));
  for (const { agent: employeeId, attempts = [], ...fields } of tasks) {
    const task = store.addTask(fields);
    if (employeeId) {
      const agentId = store.findUser(employeeId).id;
      task.runSheetId = store.getOrAddAssignedRunSheet(agentId, store.getDate()).id;
      attempts.forEach((attempt) => loadAttempt(store, task, agentId, attempt));
    }
  }
}

module.exports = { loadHub };
