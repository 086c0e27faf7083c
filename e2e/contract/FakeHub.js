import { startFakeServer } from '../../dev/fakeServer';
import { HUB_FIELDS, PASSWORD, buildTask, buildUser } from '../support/records';

/** The set-up methods of `Hub`, on the fake server. */
export class FakeHub {
  constructor(server) {
    this.server = server;
    this.apiUrl = server.baseUrl;
    this.supervisor = this.createAgent({ role: 'supervisor' });
  }

  static async create() {
    const hub = { password: PASSWORD, hub: { id: 'BLR', ...HUB_FIELDS }, users: [] };
    return new FakeHub(await startFakeServer({ hub }));
  }

  createAgent(fields) {
    return { ...this.server.state.addUser(buildUser(fields)) };
  }

  setUserActive({ employeeId }, active) {
    this.server.setUserActive(employeeId, active);
  }

  createTasks(partialTasks) {
    return this.server.createTasks(partialTasks.map(buildTask));
  }

  moveTasks({ employeeId }, tasks, date) {
    return this.server.assignTasks({ employeeId, tasks, date });
  }

  assignTasks(agent, partialTasks, date) {
    return this.moveTasks(agent, this.createTasks(partialTasks), date);
  }
}
