import { randomUUID } from 'node:crypto';
import { buildDelivery, buildFailure } from '../support/captures';
import { expect, test } from './fixtures';

test('stores a delivery once, and repeats the result on a replay', async ({ client, task }) => {
  const attempt = buildDelivery(task);
  const body = { id: attempt.id, taskStatus: 'DONE', reviewReasons: [] };

  expect(await client.post('/attempts', attempt)).toMatchObject({ status: 201, body });
  expect(await client.post('/attempts', attempt)).toMatchObject({ status: 200, body });
  expect(await client.getRunSheets()).toMatchObject([
    { tasks: [{ status: 'DONE', attemptCount: 1, attempts: [{ id: attempt.id }] }] },
  ]);
});

test('keeps a conflicting attempt, and answers its replay with 409', async ({ client, task }) => {
  await client.post('/attempts', buildFailure(task));
  const attempt = buildDelivery(task);
  const body = { id: attempt.id, taskStatus: 'FAILED', reviewReasons: ['CONFLICT'] };

  expect(await client.post('/attempts', attempt)).toMatchObject({ status: 409, body });
  expect(await client.post('/attempts', attempt)).toMatchObject({ status: 409, body });
  expect(await client.getRunSheets()).toMatchObject([
    { tasks: [{ attemptCount: 2, attempts: [{ outcome: 'FAILED' }, { id: attempt.id }] }] },
  ]);
});

test('marks a wrong cash amount for review', async ({ client, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{ paymentMode: 'COD', codAmount: '500.00' }]);

  const { body } = await client.post('/attempts', buildDelivery(task, { codCollected: '450' }));

  expect(body).toMatchObject({ taskStatus: 'DONE', reviewReasons: ['COD_MISMATCH'] });
  const [runSheet] = await client.getRunSheets();
  expect(runSheet.tasks[0].attempts[0].codCollected).toBe('450.00');
});

test('marks an attempt without coordinates for review', async ({ client, task }) => {
  const attempt = buildDelivery(task, { lat: null, lng: null, accuracyM: null });

  expect((await client.post('/attempts', attempt)).body.reviewReasons).toEqual(['NO_LOCATION']);
});

for (const [buildAttempt, taskStatus] of [
  [buildDelivery, 'DONE'],
  [buildFailure, 'PENDING'],
]) {
  test(`detaches an attempt on a reassigned task, which ends ${taskStatus}`, async ({
    client,
    hub,
    task,
  }) => {
    await hub.moveTasks(await hub.createAgent(), [task]);

    const { body } = await client.post('/attempts', buildAttempt(task));

    expect(body).toMatchObject({ taskStatus, reviewReasons: ['REASSIGNED'] });
    expect(await client.getRunSheets()).toMatchObject([
      { tasks: [], detachedAttempts: [{ id: body.id, awb: task.awb, taskType: 'DELIVERY' }] },
    ]);
  });
}

test('refuses an id that belongs to another attempt', async ({ client, hub, agent }) => {
  const [firstTask, secondTask] = await hub.assignTasks(agent, [{}, {}]);
  const id = randomUUID();
  await client.post('/attempts', buildDelivery(firstTask, { id }));

  const response = await client.post('/attempts', buildDelivery(secondTask, { id }));

  expect(response).toMatchObject({ status: 422, body: { code: 'ID_REUSED' } });
});

test("answers an attempt on another agent's task with 404", async ({ client, hub }) => {
  const [task] = await hub.assignTasks(await hub.createAgent(), [{}]);

  expect((await client.post('/attempts', buildDelivery(task))).status).toBe(404);
});

test('names the missing field of a malformed attempt', async ({ client, task }) => {
  const response = await client.post('/attempts', buildDelivery(task, { capturedAt: undefined }));

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'INVALID_REQUEST', detail: expect.stringContaining('capturedAt') },
  });
});
