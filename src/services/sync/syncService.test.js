import { createSignedInEnvironment, waitUntilSyncIsIdle } from '../../../dev/testing/agentActions';
import { MINUTE_MS } from '../../constants/durations';

test('sends work that was saved offline before a restart', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0]);
  await environment.restartApp();

  await environment.reconnect();

  expect(await environment.agent.queries.getAttemptHistory(environment.tasks[0].id)).toMatchObject([
    { syncState: 'SYNCED', media: [{ kind: 'SIGNATURE', uploadState: 'DONE' }] },
  ]);
  expect(environment.getSyncStatus().pendingCount).toBe(0);
});

test('sends records, then pings, then downloads, then uploads', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0]);
  await environment.device.controls.emitFix();
  const requests = environment.recordRequests();

  await environment.reconnect();

  expect(requests).toEqual(['POST /attempts', 'POST /pings', 'GET /runsheets', 'POST /media']);
});

test('sends a record that is saved during an upload before the next upload', async () => {
  const environment = await createSignedInEnvironment({
    tasks: [{}, {}, { type: 'FORWARD_PICKUP' }],
  });
  const { agent, device, tasks } = environment;
  device.controls.setOnline(false);
  await environment.deliver(tasks[0]);
  await environment.deliver(tasks[1]);
  const postedUrls = [];
  device.controls.interceptRequests(async (config, send) => {
    if (config.method === 'post') postedUrls.push(config.url);
    if (postedUrls.length === 3 && config.url === '/media') {
      await agent.attempts.saveCompletion({ taskIds: [tasks[2].id], receiverName: 'Kiran Rao' });
    }
    return send();
  });

  await environment.reconnect();

  expect(postedUrls.slice(2)).toEqual(['/media', '/attempts', '/media']);
});

test('sends each record once when syncs are requested together', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0]);
  const requests = environment.recordRequests();

  await Promise.all([environment.reconnect(), environment.reconnect(), environment.reconnect()]);

  expect(requests.filter((request) => request.startsWith('POST'))).toEqual([
    'POST /attempts',
    'POST /media',
  ]);
});

test('has at most four records in flight', async () => {
  const environment = await createSignedInEnvironment({ tasks: Array(10).fill({}) });
  let inFlightCount = 0;
  let maxInFlightCount = 0;
  environment.device.controls.interceptRequests((_config, send) => {
    inFlightCount += 1;
    maxInFlightCount = Math.max(maxInFlightCount, inFlightCount);
    return send().finally(() => (inFlightCount -= 1));
  });

  await environment.deliver(environment.tasks);

  expect(maxInFlightCount).toBe(4);
});

test('counts no retry while the phone is offline', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);

  await environment.deliver(environment.tasks[0]);

  const { records } = await environment.agent.queries.getSyncQueue();
  expect(records).toMatchObject([{ retryCount: 0, lastError: null }]);
});

test.each([
  ['is not due after 4 minutes', 4 * MINUTE_MS, false],
  ['is due after 5 minutes', 5 * MINUTE_MS, true],
  ['is due after the clock is set back', -60 * MINUTE_MS, true],
])('a sync %s', async (_name, clockChangeMs, isDue) => {
  const environment = await createSignedInEnvironment();
  const requests = environment.recordRequests();
  environment.device.controls.setClock(environment.device.clock.now() + clockChangeMs);

  await environment.agent.sync.syncIfDue();

  expect(requests.includes('GET /runsheets')).toBe(isDue);
});

test('does not count an aborted request as a retry', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.interceptRequests((_config, send) => {
    environment.agent.sync.abortRun();
    return send();
  });

  await environment.deliver(environment.tasks[0]);
  await waitUntilSyncIsIdle(environment.agent);

  const { records } = await environment.agent.queries.getSyncQueue();
  expect(records).toMatchObject([{ retryCount: 0, nextAttemptAt: 0 }]);
});
