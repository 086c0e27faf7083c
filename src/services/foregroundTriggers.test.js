import {
  createSignedInEnvironment,
  waitUntil,
  waitUntilSyncIsIdle,
} from '../../dev/testing/agentActions';
import { AGENT_ID } from '../../dev/testing/createTestEnvironment';
import { MINUTE_MS, SECOND_MS } from '../constants/durations';

/** Starts the triggers, and waits for the sync of the start and that of the socket's first message. */
async function createOpenAppEnvironment(options) {
  const environment = await createSignedInEnvironment(options);
  const { http } = environment.device;
  const { openSocket } = http;
  const sockets = [];
  await new Promise((resolve) => {
    http.openSocket = (url) => {
      sockets.push(openSocket(url));
      sockets.at(-1).addEventListener('message', resolve);
      return sockets.at(-1);
    };
    environment.services.startForegroundTriggers();
  });
  await waitUntilSyncIsIdle(environment.agent);
  return Object.assign(environment, { sockets });
}

async function waitForTaskCount(environment, taskCount) {
  await waitUntil(async () => (await environment.listTasks()).length === taskCount);
  return environment.listTasks();
}

test('sends queued work when the network returns', async () => {
  const environment = await createOpenAppEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0]);

  environment.device.controls.setOnline(true);
  await waitUntil(() => environment.getSyncStatus().pendingCount === 0);

  expect(environment.listServerRecords('media')).toHaveLength(1);
});

test('retries a failed upload by itself', async () => {
  const environment = await createOpenAppEnvironment({ tasks: [{}] });
  environment.server.failNext({ path: '/media', status: 500 });
  await environment.deliver(environment.tasks[0]);

  await environment.device.controls.advanceClock(30 * SECOND_MS);
  await waitUntil(() => environment.getSyncStatus().pendingCount === 0);

  expect(environment.listServerRecords('media')).toHaveLength(1);
});

test('syncs again after 5 minutes', async () => {
  const environment = await createOpenAppEnvironment();
  const requests = environment.recordRequests();

  await environment.device.controls.advanceClock(5 * MINUTE_MS);
  await waitUntil(() => requests.length > 0);

  expect(requests[0]).toBe('GET /runsheets');
});

test('downloads on return to the foreground', async () => {
  const environment = await createOpenAppEnvironment();
  environment.device.controls.setAppActive(false);
  environment.server.assignTasks({ employeeId: AGENT_ID, tasks: [{ awb: 'DS48201734' }] });

  environment.device.controls.setAppActive(true);

  expect(await waitForTaskCount(environment, 1)).toMatchObject([{ awb: 'DS48201734' }]);
});

test('starts the location service again on return to the foreground', async () => {
  const { device } = await createOpenAppEnvironment();
  device.controls.setAppActive(false);
  await device.location.stopBackgroundUpdates();

  device.controls.setAppActive(true);
  await waitUntil(() => device.controls.getState().isBackgroundTracking);

  expect(device.controls.getState().isTrackingNotificationShown).toBe(false);
});

test('downloads a new task when the socket announces it', async () => {
  const environment = await createOpenAppEnvironment();

  environment.server.assignTasks({ employeeId: AGENT_ID, tasks: [{ awb: 'DS48201734' }] });

  expect(await waitForTaskCount(environment, 1)).toMatchObject([{ awb: 'DS48201734' }]);
});

test('reconnects a closed socket after a delay', async () => {
  const { device, sockets } = await createOpenAppEnvironment();
  sockets[0].close();
  await new Promise((resolve) => sockets[0].addEventListener('close', resolve));
  const countBeforeDelay = sockets.length;

  await device.controls.advanceClock(SECOND_MS);

  expect([countBeforeDelay, sockets.length]).toEqual([1, 2]);
});

test('ends the session when the socket reports a revoked token', async () => {
  const { server, services } = await createOpenAppEnvironment();

  server.setUserActive(AGENT_ID, false);
  await waitUntil(() => services.sessionStore.getState().agent === null);

  expect(services.sessionStore.getState().endReason).toBe('UNAUTHORIZED');
});
