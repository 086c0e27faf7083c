import { runPython } from '../../dev/scripts/environment';
import { ApiClient } from './ApiClient';
import { HUB_FIELDS, buildTask, buildUser, createUniqueId, getToday } from './records';
import { DATABASE_URL, getUrls } from './runSettings';

function runCli(command, options, input) {
  const args = Object.entries(options).map(([name, value]) =>
    value === true ? `--${name}` : `--${name}=${value}`,
  );
  runPython(['-m', 'app.cli', command, ...args], { env: { DATABASE_URL }, input });
}

/** A hub on the real server, which a test changes and inspects as its supervisor. */
export class Hub {
  constructor({ id, supervisor, api }) {
    Object.assign(this, { id, supervisor, api, apiUrl: api.baseUrl });
  }

  static async create() {
    const id = createUniqueId('H');
    const { name, timeZone, locale, currency } = HUB_FIELDS;
    runCli('create-hub', { id, name, 'time-zone': timeZone, locale, currency });

    const supervisor = buildUser({ name: 'Anita Rao', role: 'supervisor' });
    const { employeeId, role, password } = supervisor;
    const userOptions = { hub: id, 'employee-id': employeeId, name: supervisor.name, role };
    runCli('create-user', { ...userOptions, 'password-stdin': true }, password);
    return new Hub({ id, supervisor, api: await ApiClient.signIn(getUrls().api, supervisor) });
  }

  /** Returns the user record with its `password`. */
  async createAgent(fields) {
    const user = buildUser(fields);
    return { ...(await this.api.post('/supervisor/users', user)), password: user.password };
  }

  setUserActive(user, active) {
    return this.api.patch(`/supervisor/users/${user.id}`, { active });
  }

  /** Creates unassigned tasks, and returns them in the order of `partialTasks`. */
  async createTasks(partialTasks) {
    const tasks = partialTasks.map(buildTask);
    const { items } = await this.api.post('/supervisor/tasks', { tasks });
    return tasks.map(({ awb, type }) =>
      items.find((item) => item.awb === awb && item.type === type),
    );
  }

  /** Puts existing `tasks` on the agent's run sheet, and returns them with its `runSheetId`. */
  async moveTasks(agent, tasks, date = getToday()) {
    const assignment = { agentId: agent.id, date, taskIds: tasks.map(({ id }) => id) };
    const runSheet = await this.api.post('/supervisor/assignments', assignment);
    return tasks.map((task) => ({ ...task, runSheetId: runSheet.id }));
  }

  /** Creates tasks on the agent's run sheet. */
  async assignTasks(agent, partialTasks, date) {
    return this.moveTasks(agent, await this.createTasks(partialTasks), date);
  }

  /** Returns the server's current record of `task`, with its `attempts`. */
  getTask(task) {
    return this.api.get(`/supervisor/tasks/${task.id}`);
  }

  /** Returns the task as `getTask` does, or null while the server does not know `awb`. */
  async findTask(awb) {
    const { items } = await this.api.get('/supervisor/tasks', { awb });
    return items.length > 0 ? this.getTask(items[0]) : null;
  }

  /** Returns the file as a Buffer, or null before its upload. */
  async readMedia(mediaId) {
    const response = await this.api.send('GET', `/media/${mediaId}`);
    return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
  }
}
