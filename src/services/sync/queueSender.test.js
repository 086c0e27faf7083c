import { buildSignature, createSignedInEnvironment } from '../../../dev/testing/agentActions';
import { HOUR_MS, SECOND_MS } from '../../constants/durations';

const COD_TASK = { paymentMode: 'COD', codAmount: '500.00' };

async function deliverWithFault(fault, tasks = [{}]) {
  const environment = await createSignedInEnvironment({ tasks });
  environment.server.failNext(fault);
  await environment.deliver(environment.tasks);
  return environment;
}

async function syncAfter({ agent, device }, delayMs) {
  device.controls.setClock(device.clock.now() + delayMs);
  await agent.sync.requestSync();
}

test.each([
  ['a 500', { status: 500 }, 'SERVER_ERROR'],
  ['a 408', { status: 408 }, 'SERVER_ERROR'],
  ['a 429', { status: 429 }, 'SERVER_ERROR'],
  ['a captive portal', { status: 200, body: '<html>Log in</html>' }, 'UNEXPECTED_RESPONSE'],
  ["a proxy's 403", { status: 403, body: 'Forbidden' }, 'UNEXPECTED_RESPONSE'],
  ["a proxy's 401", { status: 401, body: 'Unauthorized' }, 'UNEXPECTED_RESPONSE'],
  [
    'an answer with another id',
    { status: 201, body: { id: 'x', reviewReasons: [] } },
    'UNEXPECTED_RESPONSE',
  ],
  ['a lost response', { dropResponse: true }, 'NO_RESPONSE'],
])('keeps a record queued after %s', async (_name, fault, lastError) => {
  const environment = await deliverWithFault({ path: '/attempts', ...fault });

  const { records } = await environment.agent.queries.getSyncQueue();

  expect(records).toMatchObject([{ isRejected: false, retryCount: 1, lastError }]);
});

test('counts the cash once when a record is resent after a lost response', async () => {
  const environment = await createSignedInEnvironment({ tasks: [COD_TASK] });
  environment.server.failNext({ path: '/attempts', dropResponse: true });
  await environment.deliver(environment.tasks[0], { codCollectedMinor: 50_000 });

  await environment.agent.sync.syncNow();

  expect(environment.listServerRecords('attempts')).toMatchObject([{ reviewReasons: [] }]);
  expect((await environment.agent.queries.getWorkday()).cashInHandMinor).toBe(50_000);
});

test('finishes an upload whose response was lost', async () => {
  const environment = await deliverWithFault({ path: '/media', dropResponse: true });

  await environment.agent.sync.syncNow();

  expect(environment.getSyncStatus().pendingCount).toBe(0);
  expect(environment.listServerRecords('media')).toHaveLength(1);
});

test('holds media back until its attempt is acknowledged', async () => {
  const environment = await deliverWithFault({ path: '/attempts', status: 500 });

  const { uploads } = await environment.agent.queries.getSyncQueue();

  expect(uploads).toMatchObject([{ retryCount: 0 }]);
});

test.each([
  ['waits during the first 30 s', 29 * SECOND_MS, 1],
  ['is retried after 30 s', 30 * SECOND_MS, 0],
  ['is retried after the clock is set back', -HOUR_MS, 0],
])('a failed upload %s', async (_name, delayMs, pendingCount) => {
  const environment = await deliverWithFault({ path: '/media', status: 500 });

  await syncAfter(environment, delayMs);

  expect(environment.getSyncStatus().pendingCount).toBe(pendingCount);
});

test('doubles the delay after a second failure', async () => {
  const environment = await deliverWithFault({ path: '/media', status: 500, count: 2 });

  await syncAfter(environment, 30 * SECOND_MS);

  const { uploads } = await environment.agent.queries.getSyncQueue();
  expect(uploads[0].nextAttemptAt).toBe(environment.device.clock.now() + 60 * SECOND_MS);
});

test('sends the records of other tasks past a failing record', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}, {}] });
  environment.server.failNext({ path: '/attempts', status: 500 });
  await environment.deliver(environment.tasks[0]);

  await environment.deliver(environment.tasks[1]);

  expect(environment.listServerRecords('attempts')).toMatchObject([
    { taskId: environment.tasks[1].id },
  ]);
});

test('sends the other photos when the first is refused', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}, {}, {}] });
  environment.server.failNext({ path: '/media', status: 422 });

  for (const task of environment.tasks) await environment.recordFailure(task);

  const { uploads } = await environment.agent.queries.getSyncQueue();
  expect(environment.listServerRecords('attempts')).toHaveLength(3);
  expect(environment.listServerRecords('media')).toHaveLength(2);
  expect(uploads).toMatchObject([{ isRejected: true, lastError: 'REJECTED' }]);
});

test('rejects the media of a rejected attempt', async () => {
  const environment = await deliverWithFault({ path: '/attempts', status: 422 });

  const { uploads } = await environment.agent.queries.getSyncQueue();

  expect(uploads).toMatchObject([{ isRejected: true, lastError: 'DEPENDENCY_REJECTED' }]);
});

test('uploads a shared signature when one attempt of the bulk delivery is rejected', async () => {
  const environment = await deliverWithFault({ path: '/attempts', status: 422 }, [{}, {}]);

  expect(environment.listServerRecords('media')).toHaveLength(1);
});

test('resends rejected items on Retry all', async () => {
  const environment = await deliverWithFault({ path: '/attempts', status: 422 });

  await environment.agent.sync.retryAll();

  expect(environment.getSyncStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  expect(environment.listServerRecords('media')).toHaveLength(1);
});

test('uploads a signature whose file a power loss has emptied', async () => {
  const environment = await deliverWithFault({ path: '/media', status: 500 });
  const { controls } = environment.device;
  controls.truncateFile(controls.listFiles()[0]);

  await environment.agent.sync.syncNow();

  const [{ content }] = environment.listServerRecords('media');
  expect(content.toString('base64')).toBe(buildSignature().pngBase64);
});

test('rejects a photo whose file is missing', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.failNext({ path: '/media', status: 500 });
  await environment.recordFailure(environment.tasks[0]);
  await environment.device.files.remove(environment.device.controls.listFiles()[0]);

  await environment.agent.sync.syncNow();

  const { uploads } = await environment.agent.queries.getSyncQueue();
  expect(uploads).toMatchObject([{ isRejected: true, lastError: 'FILE_MISSING' }]);
});

test('keeps a clashing attempt for review and uploads its signature', async () => {
  const environment = await deliverWithFault({ path: '/attempts', status: 409 });

  const queue = await environment.agent.queries.getSyncQueue();

  expect(queue).toMatchObject({
    records: [],
    uploads: [],
    reviews: [{ reviewReasons: ['CONFLICT'] }],
  });
});

test('keeps 49 attempts of a bulk delivery when one clashes', async () => {
  const environment = await deliverWithFault(
    { path: '/attempts', status: 409 },
    Array(50).fill({}),
  );

  const attempts = environment.listServerRecords('attempts');

  expect(attempts.filter(({ reviewReasons }) => reviewReasons.length === 0)).toHaveLength(49);
});
