import { getServices } from '../../src/services';
import { startFakeServer } from '../fakeServer';
import { createTestDevice } from './createTestDevice';

export const TEST_PASSWORD = 'doorstamp-demo';
export const AGENT_ID = 'BLR-0142';
export const OTHER_AGENT_ID = 'BLR-0150';
export const INACTIVE_AGENT_ID = 'BLR-0199';
export const SUPERVISOR_ID = 'S-001';
/** Monday 11 January 2027, 10:30 at the hub. */
export const START_TIME = Date.parse('2027-01-11T10:30:00+05:30');

const TEST_HUB = {
  password: TEST_PASSWORD,
  hub: {
    id: 'BLR',
    name: 'Indiranagar',
    timeZone: 'Asia/Kolkata',
    locale: 'en-IN',
    currency: 'INR',
  },
  users: [
    { employeeId: AGENT_ID, name: 'Ravi Kumar', role: 'agent', active: true },
    { employeeId: OTHER_AGENT_ID, name: 'Asha Menon', role: 'agent', active: true },
    { employeeId: INACTIVE_AGENT_ID, name: 'Vikram Joshi', role: 'agent', active: false },
    { employeeId: SUPERVISOR_ID, name: 'Nisha Rao', role: 'supervisor', active: true },
  ],
};

const environments = [];

afterEach(async () => {
  for (const { device, server } of environments.splice(0)) {
    device.controls.terminate();
    await server.close();
  }
});

/**
 * Starts a fake server with `tasks` on today's sheet of AGENT_ID, and a phone with the app's real
 * services. The server's clock is the phone's plus `environment.serverClockOffsetMs`.
 */
export async function createTestEnvironment({ tasks = [], hasSeenIntroduction = true } = {}) {
  const environment = { serverClockOffsetMs: 0 };
  const now = () =>
    (environment.device?.clock.now() ?? START_TIME) + environment.serverClockOffsetMs;
  const server = await startFakeServer({ hub: TEST_HUB, now });

  function attachDevice(device) {
    const services = getServices(device);
    device.controls.setBackgroundHandler(services.background.handleLocationFixes);
    return Object.assign(environment, { device, services });
  }

  attachDevice(createTestDevice({ baseUrl: server.baseUrl, now: START_TIME }));
  await environment.device.flags.setItem('hasSeenIntroduction', String(hasSeenIntroduction));
  environments.push(environment);

  return Object.assign(environment, {
    server,
    tasks: tasks.length > 0 ? server.assignTasks({ employeeId: AGENT_ID, tasks }) : [],

    /** Signs in, downloads, and resolves with the agent's services. */
    async signIn(identifier = AGENT_ID) {
      const { session, sessionStore } = environment.services;
      await session.signIn({ identifier, password: TEST_PASSWORD });
      const { agent } = sessionStore.getState();
      await agent.sync.requestSync();
      return agent;
    },

    /** Ends the process, and replaces `environment.device` and `environment.services`. */
    restartProcess: () => attachDevice(environment.device.controls.restart()),
  });
}
