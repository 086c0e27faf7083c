import { buildFix, createSignedInEnvironment, waitUntil } from '../../dev/testing/agentActions';
import { START_TIME } from '../../dev/testing/createTestEnvironment';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/durations';

const FIX_INTERVAL_MS = 30 * SECOND_MS;
const LATITUDE_DEGREES_PER_M = 1 / 111_195;

async function createBackgroundEnvironment(options) {
  const environment = await createSignedInEnvironment(options);
  environment.device.controls.setAppActive(false);
  return environment;
}

/** Delivers a fix every 30 s for `durationMs`. `getFix(index)` overrides its fields. */
async function emitFixes({ device }, durationMs, getFix = () => ({})) {
  for (let index = 0; index < durationMs / FIX_INTERVAL_MS; index += 1) {
    await device.controls.emitFix(getFix(index));
    device.controls.setClock(device.clock.now() + FIX_INTERVAL_MS);
  }
}

function listPingMinutes(environment) {
  return environment
    .listServerRecords('pings')
    .map(({ at }) => (Date.parse(at) - START_TIME) / MINUTE_MS);
}

test('acceptance check 9: pings queued offline for 15 minutes upload with battery values', async () => {
  const environment = await createBackgroundEnvironment();
  environment.device.controls.setOnline(false);
  environment.device.controls.setBattery({ batteryPct: 64, charging: true });
  await emitFixes(environment, 15 * MINUTE_MS);

  await environment.reconnect();

  expect(environment.listServerRecords('pings')).toMatchObject(
    Array(3).fill({ batteryPct: 64, charging: true }),
  );
});

test('pings every 5 minutes through a stationary hour', async () => {
  const environment = await createBackgroundEnvironment();

  await emitFixes(environment, HOUR_MS);

  expect(listPingMinutes(environment)).toEqual([0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55]);
});

test('pings after each 200 m of a drive', async () => {
  const environment = await createBackgroundEnvironment();

  await emitFixes(environment, 4 * MINUTE_MS, (index) => ({
    lat: 12.97 + index * 110 * LATITUDE_DEGREES_PER_M,
  }));

  expect(listPingMinutes(environment)).toEqual([0, 1, 2, 3]);
});

test('judges each fix of a late batch by its own timestamp', async () => {
  const environment = await createBackgroundEnvironment();
  environment.device.controls.setClock(START_TIME + 20 * MINUTE_MS);
  const fixes = [6, 0, 1].map((minute) => buildFix({ timestamp: START_TIME + minute * MINUTE_MS }));

  await environment.services.background.handleLocationFixes(fixes);

  expect(listPingMinutes(environment)).toEqual([0, 6]);
});

test('records one ping when two events overlap', async () => {
  const environment = await createBackgroundEnvironment();
  const { controls } = environment.device;

  await Promise.all([controls.emitFix(), controls.emitFix()]);

  expect(listPingMinutes(environment)).toEqual([0]);
});

test('stores a ping once when its response is lost', async () => {
  const environment = await createBackgroundEnvironment();
  environment.server.failNext({ path: '/pings', dropResponse: true });

  await emitFixes(environment, 2 * MINUTE_MS);

  expect(listPingMinutes(environment)).toEqual([0]);
});

test('sends newer pings past a refused batch', async () => {
  const environment = await createBackgroundEnvironment();
  environment.server.failNext({ path: '/pings', status: 422 });

  await emitFixes(environment, 6 * MINUTE_MS);

  expect(listPingMinutes(environment)).toEqual([5]);
});

test.each([
  ['a location event', ({ device }) => device.controls.emitFix()],
  ['the sync task', ({ services }) => services.background.handleSyncTask()],
])('sends queued work after a headless start by %s', async (_name, runTask) => {
  const environment = await createBackgroundEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0]);
  environment.restartProcess().device.controls.setOnline(true);

  await runTask(environment);

  expect(environment.listServerRecords('media')).toHaveLength(1);
});

test('returns after 10 s when the server does not answer', async () => {
  const environment = await createBackgroundEnvironment();
  environment.server.failNext({ path: '/pings', delayMs: HOUR_MS });
  const requests = environment.recordRequests();
  const task = environment.device.controls.emitFix();
  await waitUntil(() => requests.length > 0);

  await environment.device.controls.advanceClock(10 * SECOND_MS);
  await task;

  expect(environment.getSyncStatus().isSyncing).toBe(false);
});

test('records no ping and stops the service when Android delivers a fix after sign-out', async () => {
  const environment = await createSignedInEnvironment();
  await environment.services.session.signOut();
  const { device } = environment.restartProcess();
  await device.location.startBackgroundUpdates({ title: 'Restored', body: 'After a reboot' });

  await device.controls.emitFix();

  expect(environment.listServerRecords('pings')).toEqual([]);
  expect(device.controls.getState().isBackgroundTracking).toBe(false);
});

test('stops the service when the session expires in the background', async () => {
  const { device } = await createBackgroundEnvironment();
  device.controls.setOnline(false);
  device.controls.setClock(START_TIME + 72 * HOUR_MS);

  await device.controls.emitFix();

  expect(device.controls.getState().isBackgroundTracking).toBe(false);
});
