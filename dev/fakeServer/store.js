const { randomUUID } = require('node:crypto');

const DAY_MS = 24 * 60 * 60 * 1000;

const TASK_DEFAULTS = {
  type: 'DELIVERY',
  consigneeName: 'Meera Nair',
  phone: '+919800000001',
  address: '14, 5th Cross, Indiranagar, Bengaluru 560038',
  lat: null,
  lng: null,
  pieces: 1,
  weightKg: 1,
  paymentMode: 'PREPAID',
  status: 'PENDING',
  attemptCount: 0,
};

const ATTEMPT_DEFAULTS = {
  receiverName: null,
  relation: null,
  reasonCode: null,
  remark: null,
  reattemptDate: null,
  signatureMediaId: null,
  podMediaId: null,
  photoMediaIds: [],
  bulkGroupId: null,
  lat: null,
  lng: null,
  accuracyM: null,
  reviewReasons: [],
  isReviewed: false,
  isCashVoided: false,
};

const formatMoney = (amount) => Number(amount).toFixed(2);

/** The records of one hub. Each Map is keyed by record id. */
class Store {
  constructor(hub, getCurrentTimeMs) {
    const { id, name, timeZone, locale, currency } = hub;
    this.hub = { id, name, timeZone, locale, currency };
    this.getCurrentTimeMs = getCurrentTimeMs;
    this.users = new Map();
    this.runSheets = new Map();
    this.tasks = new Map();
    this.attempts = new Map();
    this.media = new Map();
    this.pings = new Map();
  }

  getTimestamp() {
    return new Date(this.getCurrentTimeMs()).toISOString();
  }

  /** Returns the hub's date as YYYY-MM-DD, which is the date format of the en-CA locale. */
  getDate(daysAgo = 0) {
    const date = new Date(this.getCurrentTimeMs() - daysAgo * DAY_MS);
    return date.toLocaleDateString('en-CA', { timeZone: this.hub.timeZone });
  }

  addUser(fields) {
    const user = { id: randomUUID(), email: null, role: 'agent', active: true, ...fields };
    this.users.set(user.id, user);
    return user;
  }

  findUser(identifier) {
    return [...this.users.values()].find(({ employeeId, email }) =>
      [employeeId, email].some((value) => value?.toLowerCase() === identifier.toLowerCase()),
    );
  }

  addRunSheet(fields) {
    const runSheet = {
      id: randomUUID(),
      source: 'ASSIGNED',
      status: 'OPEN',
      createdAt: this.getTimestamp(),
      claimResults: [],
      ...fields,
    };
    this.runSheets.set(runSheet.id, runSheet);
    return runSheet;
  }

  getOrAddAssignedRunSheet(agentId, date, status = 'OPEN') {
    const runSheet = [...this.runSheets.values()].find(
      (sheet) =>
        sheet.agentId === agentId &&
        sheet.date === date &&
        sheet.source === 'ASSIGNED' &&
        sheet.status === status,
    );
    return runSheet ?? this.addRunSheet({ agentId, date, status });
  }

  addTask({ codAmount = 0, ...fields }) {
    const task = {
      id: randomUUID(),
      runSheetId: null,
      awb: `DS${90000001 + this.tasks.size}`,
      ...TASK_DEFAULTS,
      updatedAt: this.getTimestamp(),
      ...fields,
      codAmount: formatMoney(codAmount),
    };
    this.tasks.set(task.id, task);
    return task;
  }

  findTask(awb, type) {
    return [...this.tasks.values()].find((task) => task.awb === awb && task.type === type);
  }

  updateTask(task, changes) {
    return Object.assign(task, changes, { updatedAt: this.getTimestamp() });
  }

  /** A FAILED task becomes PENDING on its new run sheet. */
  moveTask(task, runSheetId) {
    const status = task.status === 'FAILED' ? 'PENDING' : task.status;
    return this.updateTask(task, { runSheetId, status });
  }

  addAttempt({ codCollected, ...fields }) {
    const attempt = {
      id: randomUUID(),
      ...ATTEMPT_DEFAULTS,
      receivedAt: this.getTimestamp(),
      ...fields,
      codCollected: codCollected == null ? null : formatMoney(codCollected),
    };
    this.attempts.set(attempt.id, attempt);
    return attempt;
  }

  serializeTask(task) {
    const attempts = [...this.attempts.values()].filter(({ taskId }) => taskId === task.id);
    return { ...task, attempts };
  }

  serializeRunSheet({ claimResults, ...runSheet }) {
    const tasks = [...this.tasks.values()]
      .filter((task) => task.runSheetId === runSheet.id)
      .map((task) => this.serializeTask(task));
    const detachedAttempts = [...this.attempts.values()]
      .filter((attempt) => attempt.runSheetId === runSheet.id)
      .flatMap((attempt) => {
        const { runSheetId, awb, type } = this.tasks.get(attempt.taskId);
        return runSheetId === runSheet.id ? [] : [{ ...attempt, awb, taskType: type }];
      });
    return { ...runSheet, tasks, detachedAttempts };
  }
}

module.exports = { Store };
