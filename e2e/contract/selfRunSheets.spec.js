import { randomUUID } from 'node:crypto';
import { buildDelivery, buildFailure } from '../support/captures';
import { createAwb, getToday } from '../support/records';
import { expect, test as baseTest } from './fixtures';

const test = baseTest.extend({
  awbsByClaimStatus: async ({ client, hub, task }, use) => {
    await client.post('/attempts', buildDelivery(task));
    const [unassignedTask] = await hub.createTasks([{}]);
    const [otherAgentTask] = await hub.assignTasks(await hub.createAgent(), [{}]);
    await use({
      LINKED: unassignedTask.awb,
      UNKNOWN_AWB: createAwb(),
      ALREADY_DONE: task.awb,
      ASSIGNED_ELSEWHERE: otherAgentTask.awb,
    });
  },
});

function buildRunSheet(awbs) {
  const items = awbs.map((awb) => ({ taskId: randomUUID(), awb }));
  return { id: randomUUID(), date: getToday(), items };
}

test('looks an AWB up, and returns the task only if LINKED', async ({
  client,
  awbsByClaimStatus,
}) => {
  for (const [claimStatus, awb] of Object.entries(awbsByClaimStatus)) {
    const { body } = await client.get('/tasks/lookup', { awb });

    expect(body).toMatchObject({ claimStatus, task: claimStatus === 'LINKED' ? { awb } : null });
  }
});

test('answers each item in order, also on a replay', async ({ client, awbsByClaimStatus }) => {
  const runSheet = buildRunSheet(Object.values(awbsByClaimStatus));

  const response = await client.post('/runsheets', runSheet);
  const replay = await client.post('/runsheets', runSheet);

  const results = Object.entries(awbsByClaimStatus).map(([claimStatus, awb]) => ({
    claimStatus,
    awb,
  }));
  expect(response).toMatchObject({ status: 201, body: { id: runSheet.id, results } });
  expect(replay).toMatchObject({ status: 200, body: response.body });
});

test("creates an unknown AWB as PENDING_VERIFY under the phone's id", async ({ client }) => {
  const runSheet = buildRunSheet([createAwb()]);

  await client.post('/runsheets', runSheet);

  const expectedTask = { id: runSheet.items[0].taskId, status: 'PENDING_VERIFY', address: '' };
  expect(await client.getRunSheets()).toMatchObject([{ source: 'SELF', tasks: [expectedTask] }]);
});

test('refuses an id that belongs to another run sheet', async ({ client }) => {
  const { body } = await client.post('/runsheets', buildRunSheet([createAwb()]));

  const response = await client.post('/runsheets', {
    ...buildRunSheet([createAwb()]),
    id: body.id,
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'ID_REUSED' } });
});

async function claimAndDeliver(client, task) {
  const { body } = await client.post('/runsheets', buildRunSheet([task.awb]));
  const claimedTask = { ...task, id: body.results[0].taskId, runSheetId: body.id };
  return client.post('/attempts', buildDelivery(claimedTask));
}

test("reopens the agent's own failed task", async ({ client, task }) => {
  await client.post('/attempts', buildFailure(task));

  const response = await claimAndDeliver(client, task);

  expect(response).toMatchObject({ status: 201, body: { taskStatus: 'DONE', reviewReasons: [] } });
});

test('keeps an attempt on a rejected item as a conflict', async ({ client, createClient, hub }) => {
  const otherAgent = await hub.createAgent();
  const [task] = await hub.assignTasks(otherAgent, [{}]);

  const response = await claimAndDeliver(client, task);

  expect(response).toMatchObject({ status: 409, body: { reviewReasons: ['CONFLICT'] } });
  expect(await (await createClient(otherAgent)).getRunSheets()).toMatchObject([
    { tasks: [{ status: 'PENDING', attemptCount: 0 }] },
  ]);
});
