import { buildSignature, createSignedInEnvironment } from '../../dev/testing/agentActions';
import { InvalidAttemptError, StorageError, TaskFinishedError } from '../domain/errors';

const COD_TASK = { paymentMode: 'COD', codAmount: '500.00' };

test('stores a delivery on the phone while offline', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.device.controls.setOnline(false);

  await environment.deliver(environment.tasks[0]);

  expect(await environment.listTasks()).toMatchObject([{ status: 'DONE', attemptCount: 1 }]);
  expect(environment.getSyncStatus().pendingCount).toBe(1);
});

test('stores one attempt when Save is pressed twice', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const [task] = environment.tasks;

  const results = await Promise.allSettled([environment.deliver(task), environment.deliver(task)]);

  expect(results[1].reason).toBeInstanceOf(TaskFinishedError);
  expect(environment.listServerRecords('attempts')).toHaveLength(1);
});

test('refuses cash that differs from the COD amount', async () => {
  const environment = await createSignedInEnvironment({ tasks: [COD_TASK] });

  const save = environment.deliver(environment.tasks[0], { codCollectedMinor: 45_000 });

  await expect(save).rejects.toBeInstanceOf(InvalidAttemptError);
});

test('gives each attempt of a bulk delivery its own COD amount', async () => {
  const tasks = [COD_TASK, {}, { paymentMode: 'COD', codAmount: '0.10' }];
  const environment = await createSignedInEnvironment({ tasks });

  await environment.deliver(environment.tasks, { codCollectedMinor: 50_010 });

  const attempts = environment.listServerRecords('attempts');
  const amounts = environment.tasks.map(
    (task) => attempts.find(({ taskId }) => taskId === task.id).codCollected,
  );
  expect(amounts).toEqual(['500.00', null, '0.10']);
});

test('counts a bulk delivery with its signature as one pending action', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}, {}, {}] });
  environment.device.controls.setOnline(false);

  await environment.deliver(environment.tasks);

  expect(environment.getSyncStatus().pendingCount).toBe(1);
});

test('sends a pickup without a signature or a relation', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{ type: 'REVERSE_PICKUP' }] });

  await environment.deliver(environment.tasks[0], { signature: null });

  expect(environment.listServerRecords('attempts')).toMatchObject([
    { outcome: 'DONE', signatureMediaId: null, relation: null },
  ]);
});

test('sends null coordinates when there is no fix', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });

  await environment.deliver(environment.tasks[0], { fix: null });

  expect(environment.listServerRecords('attempts')).toMatchObject([{ lat: null, lng: null }]);
});

test('keeps the signature and capture time of each delivery that syncs hours later', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}, {}] });
  const { controls } = environment.device;
  controls.setOnline(false);
  await environment.deliver(environment.tasks[0], { signature: buildSignature('first') });
  controls.setClock(Date.parse('2027-01-11T05:05:00Z'));
  await environment.deliver(environment.tasks[1], { signature: buildSignature('second') });
  controls.setClock(Date.parse('2027-01-11T13:00:00Z'));

  await environment.reconnect();

  const proofs = environment.tasks.map((task) => {
    const attempt = environment
      .listServerRecords('attempts')
      .find(({ taskId }) => taskId === task.id);
    const { content } = environment.server.state.media.get(attempt.signatureMediaId);
    return [attempt.capturedAt, content.toString('base64')];
  });
  expect(proofs).toEqual([
    ['2027-01-11T05:00:00.000Z', buildSignature('first').pngBase64],
    ['2027-01-11T05:05:00.000Z', buildSignature('second').pngBase64],
  ]);
});

test('saves proof on a task that was withdrawn while its form was open', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.withdrawTask(environment.tasks[0].id);
  await environment.agent.sync.syncNow();

  await environment.deliver(environment.tasks[0]);

  expect(environment.listServerRecords('attempts')).toMatchObject([
    { reviewReasons: ['REASSIGNED'] },
  ]);
});

test('saves a second try that another agent finished while its form was open', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const { agent, server, tasks } = environment;
  await environment.recordFailure(tasks[0]);
  const [failure] = environment.listServerRecords('attempts');
  const otherDelivery = { id: 'other-attempt', agentId: 'other-agent', runSheetId: 'other-sheet' };
  server.state.attempts.set(otherDelivery.id, { ...failure, ...otherDelivery, outcome: 'DONE' });
  server.state.tasks.get(tasks[0].id).status = 'DONE';
  await agent.sync.syncNow();

  await environment.deliver(tasks[0]);

  expect(environment.listServerRecords('attempts').at(-1).reviewReasons).toEqual(['CONFLICT']);
});

describe('with a full disk', () => {
  test('reports a storage error', async () => {
    const environment = await createSignedInEnvironment({ tasks: [{}] });
    environment.device.controls.setDiskFull(true);

    await expect(environment.deliver(environment.tasks[0])).rejects.toBeInstanceOf(StorageError);
  });

  test('leaves no half-saved attempt', async () => {
    const environment = await createSignedInEnvironment({ tasks: [{}] });
    const [task] = environment.tasks;
    const photos = [await environment.storePhoto(task)];
    environment.device.controls.setDiskFull(true);

    const save = environment.agent.attempts.saveFailure({
      taskId: task.id,
      reasonCode: 'OTHER',
      photos,
    });
    await expect(save).rejects.toBeInstanceOf(StorageError);

    expect(await environment.listTasks()).toMatchObject([{ status: 'PENDING', attemptCount: 0 }]);
    expect(await environment.agent.queries.getAttemptHistory(task.id)).toEqual([]);
  });
});
