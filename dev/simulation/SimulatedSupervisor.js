import { createUniqueId } from '../../e2e/support/records';
import { toDecimalAmount } from '../../src/domain/money';
import { selectItem, sortByAwb } from './scenarios';

const PAGE_LIMIT = 500;
const ADDRESS = 'Orion Tech Park, Bengaluru 560038';

function toPayment(amountMinor) {
  return {
    paymentMode: amountMinor > 0 ? 'COD' : 'PREPAID',
    codAmount: toDecimalAmount(amountMinor),
  };
}

/** Reads and changes the records of one scenario through the real supervisor API. */
export class SimulatedSupervisor {
  #awbPrefix = `${createUniqueId('S')}N`;
  #taskCount = 0;

  constructor(hub, recorder) {
    this.hub = hub;
    this.recorder = recorder;
  }

  /** Picks one of the 12 newest AWBs, or one of 3 that no supervisor has created. */
  selectAwb(selector) {
    const number = Math.max(0, this.#taskCount - (selector % 12) - 1);
    const isUnknown = selector % 5 < 2;
    const suffix = isUnknown ? `U${Math.floor(this.#taskCount / 10)}X${selector % 3}` : number;
    return `${this.#awbPrefix}${suffix}`;
  }

  async #listAll(path, query) {
    const { items, totalCount } = await this.hub.api.get(path, { ...query, limit: PAGE_LIMIT });
    if (totalCount > PAGE_LIMIT) throw new Error(`${path} exceeds limit=${PAGE_LIMIT}`);
    return items;
  }

  async listTasks() {
    return sortByAwb(await this.#listAll('/supervisor/tasks', { search: this.#awbPrefix }));
  }

  /** Lists the tasks with their attempts and timelines. */
  async listTaskDetails() {
    const tasks = [];
    for (const task of await this.listTasks()) tasks.push(await this.hub.getTask(task));
    return tasks;
  }

  listRunSheets(user) {
    return this.#listAll('/supervisor/runsheets', { agentId: user.id });
  }

  async #selectTaskIds(selectors) {
    const tasks = (await this.listTasks()).filter(({ status }) => status !== 'DONE');
    return [...new Set(selectors.flatMap((selector) => selectItem(tasks, selector)?.id ?? []))];
  }

  /** A 409 is a lost race with a phone, which has just finished the task. */
  async #sendChange(method, path, body) {
    const response = await this.hub.api.send(method, path, { body });
    const text = await response.text();
    if (!response.ok && response.status !== 409) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    this.recorder.log(`  ${method} ${path} ${JSON.stringify(body)}: ${response.status}`);
  }

  createUnassignedTasks(_user, { newTasks }) {
    return this.hub.createTasks(
      newTasks.map(({ type, amountMinor }) => ({
        awb: `${this.#awbPrefix}${this.#taskCount++}`,
        type,
        address: ADDRESS,
        ...toPayment(amountMinor),
      })),
    );
  }

  async assignNewTasks(user, action) {
    await this.hub.moveTasks(user, await this.createUnassignedTasks(user, action));
  }

  async reassignTasks(user, { selectors }) {
    const taskIds = await this.#selectTaskIds(selectors);
    if (taskIds.length === 0) return;
    await this.#sendChange('POST', '/supervisor/assignments', { agentId: user.id, taskIds });
  }

  async unassignTasks(_user, { selectors }) {
    const taskIds = await this.#selectTaskIds(selectors);
    if (taskIds.length === 0) return;
    await this.#sendChange('POST', '/supervisor/unassignments', { taskIds });
  }

  /** Changes the COD amount, and verifies the task if its AWB was unknown. */
  async editTask(_user, { selector, amountMinor }) {
    const details = { consigneeName: 'Meera Nair', address: ADDRESS, ...toPayment(amountMinor) };
    for (const taskId of await this.#selectTaskIds([selector])) {
      await this.#sendChange('PATCH', `/supervisor/tasks/${taskId}`, details);
    }
  }

  async closeRunSheet(user, { selector }) {
    const openSheets = (await this.listRunSheets(user)).filter(({ status }) => status === 'OPEN');
    const sheet = selectItem(openSheets, selector);
    if (!sheet) return;
    const path = `/supervisor/runsheets/${sheet.id}/close`;
    await this.#sendChange('POST', path, { countedCash: sheet.expectedCash });
  }

  async revokeTokens(user) {
    this.recorder.recordFault('REVOKED_TOKEN');
    await this.hub.setUserActive(user, false);
    await this.hub.setUserActive(user, true);
  }
}
