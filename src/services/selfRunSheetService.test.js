import { createSignedInEnvironment, waitUntilSyncIsIdle } from '../../dev/testing/agentActions';
import { OTHER_AGENT_ID } from '../../dev/testing/createTestEnvironment';

const AWB = 'DS48201734';

async function submitOffline(environment, awbs) {
  environment.device.controls.setOnline(false);
  return environment.submitSelfRunSheet(awbs);
}

test('pulls in the details of a known AWB while online', async () => {
  const { agent, server } = await createSignedInEnvironment();
  server.createTasks([{ awb: AWB, consigneeName: 'Meera Nair' }]);

  const item = await agent.selfRunSheets.addAwb(AWB);

  expect(item.task.consigneeName).toBe('Meera Nair');
});

test('finds a known AWB behind a piece suffix', async () => {
  const { agent, server } = await createSignedInEnvironment();
  server.createTasks([{ awb: AWB }]);

  const item = await agent.selfRunSheets.addAwb(`${AWB}-2`);

  expect(item.awb).toBe(AWB);
});

test("rejects an AWB on another agent's sheet", async () => {
  const { agent, server } = await createSignedInEnvironment();
  server.assignTasks({ employeeId: OTHER_AGENT_ID, tasks: [{ awb: AWB }] });

  await expect(agent.selfRunSheets.addAwb(AWB)).rejects.toMatchObject({
    reason: 'ASSIGNED_ELSEWHERE',
  });
});

test('rejects an AWB that was delivered but is not sent yet', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{ awb: AWB }] });
  environment.server.failNext({ path: '/attempts', status: 500 });
  await environment.deliver(environment.tasks[0]);

  await expect(environment.agent.selfRunSheets.addAwb(AWB)).rejects.toMatchObject({
    reason: 'ALREADY_DONE',
  });
});

test('adds an AWB once when it is scanned twice during its lookup', async () => {
  const { selfRunSheets } = (await createSignedInEnvironment()).agent;

  await Promise.allSettled([selfRunSheets.addAwb(AWB), selfRunSheets.addAwb(AWB)]);

  expect(await selfRunSheets.getItems()).toHaveLength(1);
});

test('rejects the 201st AWB', async () => {
  const { agent, device } = await createSignedInEnvironment();
  device.controls.setOnline(false);
  for (let index = 0; index < 200; index += 1) await agent.selfRunSheets.addAwb(`TEST${index}`);

  await expect(agent.selfRunSheets.addAwb(AWB)).rejects.toMatchObject({ reason: 'SHEET_FULL' });
});

test('keeps the unsubmitted list over a restart', async () => {
  const environment = await createSignedInEnvironment();
  await environment.agent.selfRunSheets.addAwb(AWB);

  await environment.restartApp();

  expect(await environment.agent.selfRunSheets.getItems()).toMatchObject([{ awb: AWB }]);
});

test('keeps the local key of a task that the server links after an offline submit', async () => {
  const environment = await createSignedInEnvironment();
  environment.server.createTasks([{ awb: AWB, consigneeName: 'Meera Nair' }]);
  const [unverifiedTask] = await submitOffline(environment, [AWB]);

  await environment.reconnect();

  expect(await environment.listTasks()).toMatchObject([
    { id: unverifiedTask.id, status: 'PENDING', consigneeName: 'Meera Nair' },
  ]);
});

test("sends an attempt under the server's task id", async () => {
  const environment = await createSignedInEnvironment();
  const [serverTask] = environment.server.createTasks([{ awb: AWB }]);
  await environment.deliver(await submitOffline(environment, [AWB]));

  await environment.reconnect();

  expect(environment.listServerRecords('attempts')).toMatchObject([{ taskId: serverTask.id }]);
});

test('lists a task once when the response to its sheet is lost', async () => {
  const environment = await createSignedInEnvironment();
  environment.server.createTasks([{ awb: AWB }]);
  await submitOffline(environment, [AWB]);
  environment.server.failNext({ method: 'POST', path: '/runsheets', dropResponse: true });

  await environment.reconnect();

  expect(await environment.listTasks()).toHaveLength(1);
});

test('rejects the attempts on a rejected sheet', async () => {
  const environment = await createSignedInEnvironment();
  await environment.deliver(await submitOffline(environment, [AWB]));
  environment.server.failNext({ method: 'POST', path: '/runsheets', status: 422 });

  await environment.reconnect();

  const { records } = await environment.agent.queries.getSyncQueue();
  expect(records.map(({ lastError }) => lastError)).toEqual(['REJECTED', 'DEPENDENCY_REJECTED']);
});

describe('an AWB that the server rejects after an offline submit', () => {
  async function deliverRejectedAwb() {
    const environment = await createSignedInEnvironment();
    environment.server.assignTasks({ employeeId: OTHER_AGENT_ID, tasks: [{ awb: AWB }] });
    await environment.deliver(await submitOffline(environment, [AWB]), {
      codCollectedMinor: 12_050,
    });
    await environment.reconnect();
    return environment;
  }

  test('is shown to the agent', async () => {
    const { agent } = await deliverRejectedAwb();

    expect(await agent.queries.getWorkday()).toMatchObject({
      tasks: [],
      rejectedClaims: [{ awb: AWB, claimStatus: 'ASSIGNED_ELSEWHERE' }],
    });
  });

  test('still gets its proof to the server', async () => {
    const environment = await deliverRejectedAwb();

    expect(environment.listServerRecords('attempts')[0].reviewReasons).toContain('CONFLICT');
    expect(environment.listServerRecords('media')).toHaveLength(1);
  });

  test('keeps its cash in hand', async () => {
    const { agent } = await deliverRejectedAwb();

    expect((await agent.queries.getWorkday()).cashInHandMinor).toBe(12_050);
  });
});

test('sends a failure and its offline retry without a clash', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  const [task] = environment.tasks;
  environment.device.controls.setOnline(false);
  await environment.recordFailure(task);
  await environment.agent.selfRunSheets.retryTask(task.id);
  await waitUntilSyncIsIdle(environment.agent);
  await environment.deliver(task);

  await environment.reconnect();

  expect(await environment.agent.queries.getAttemptHistory(task.id)).toMatchObject([
    { outcome: 'DONE', syncState: 'SYNCED', reviewReasons: [] },
    { outcome: 'FAILED', syncState: 'SYNCED', reviewReasons: [] },
  ]);
});

test('takes cash for an unverified task that is tried again offline', async () => {
  const environment = await createSignedInEnvironment();
  environment.device.controls.setOnline(false);
  const [task] = await environment.submitSelfRunSheet(['XX00000001']);
  await environment.recordFailure(task);
  await environment.agent.selfRunSheets.retryTask(task.id);

  await environment.deliver(task, { codCollectedMinor: 25_000 });

  expect((await environment.agent.queries.getWorkday()).cashInHandMinor).toBe(25_000);
});
