import { ApiClient } from '../support/ApiClient';
import { test as baseTest } from '../support/fixtures';
import { ContractClient } from './ContractClient';
import { FakeHub } from './FakeHub';

export { expect } from '../support/fixtures';

export const test = baseTest.extend({
  serverKind: ['real', { option: true }],

  hub: async ({ serverKind, getSharedHub }, use) => {
    const hub = await (serverKind === 'fake' ? FakeHub.create() : getSharedHub());
    await use(hub);
    await hub.server?.close();
  },

  anonymousClient: async ({ hub }, use) => {
    await use(new ContractClient(hub.apiUrl));
  },

  createClient: async ({ hub }, use) => {
    await use(async (user) => {
      const { token } = await ApiClient.signIn(hub.apiUrl, user);
      return new ContractClient(hub.apiUrl, token);
    });
  },

  /** Signed in as `agent`. */
  client: async ({ agent, createClient }, use) => {
    await use(await createClient(agent));
  },

  /** A prepaid delivery on the agent's run sheet. */
  task: async ({ hub, agent }, use) => {
    const [task] = await hub.assignTasks(agent, [{}]);
    await use(task);
  },
});
