import { createSignedInEnvironment } from '../../../dev/testing/agentActions';
import { AGENT_ID, OTHER_AGENT_ID } from '../../../dev/testing/createTestEnvironment';
import { DAY_MS } from '../../constants/durations';

const COD_TASK = { paymentMode: 'COD', codAmount: '500.00' };

test('removes a withdrawn task from the list', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.withdrawTask(environment.tasks[0].id);

  await environment.agent.sync.syncNow();

  expect(await environment.listTasks()).toEqual([]);
});

test('announces added and withdrawn tasks', async () => {
  const { agent, server, services, tasks } = await createSignedInEnvironment({ tasks: [{}] });
  const listener = jest.fn();
  services.events.subscribe('ASSIGNMENTS_CHANGED', listener);
  server.withdrawTask(tasks[0].id);
  server.assignTasks({ employeeId: AGENT_ID, tasks: [{}, {}] });

  await agent.sync.syncNow();

  expect(listener.mock.calls).toEqual([[{ addedCount: 2, withdrawnCount: 1 }]]);
});

test('does not overwrite the status of a task with an unsent attempt', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.failNext({ path: '/attempts', status: 500 });
  environment.server.assignTasks({ employeeId: AGENT_ID, tasks: [{}] });

  await environment.deliver(environment.tasks[0]);

  expect(await environment.listTasks()).toMatchObject([{ status: 'PENDING' }, { status: 'DONE' }]);
});

test('does not remove a withdrawn task with an unsent attempt', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.failNext({ path: '/attempts', status: 500 });
  environment.server.withdrawTask(environment.tasks[0].id);

  await environment.deliver(environment.tasks[0]);

  expect(await environment.listTasks()).toMatchObject([{ status: 'DONE' }]);
});

test('keeps the cash of a task that was reassigned after an offline delivery', async () => {
  const environment = await createSignedInEnvironment({ tasks: [COD_TASK] });
  environment.device.controls.setOnline(false);
  await environment.deliver(environment.tasks[0], { codCollectedMinor: 50_000 });
  environment.server.assignTasks({ employeeId: OTHER_AGENT_ID, tasks: environment.tasks });

  await environment.reconnect();

  expect((await environment.agent.queries.getDaySummary()).cashTotalMinor).toBe(50_000);
});

test.each([
  ['a supervisor voids it', 'attempts', { isCashVoided: true }],
  ['its sheet is closed', 'runSheets', { status: 'CLOSED' }],
])('takes cash out of the total when %s', async (_name, recordName, changes) => {
  const environment = await createSignedInEnvironment({ tasks: [COD_TASK] });
  await environment.deliver(environment.tasks[0], { codCollectedMinor: 50_000 });
  Object.assign(environment.listServerRecords(recordName)[0], changes);

  await environment.agent.sync.syncNow();

  expect((await environment.agent.queries.getWorkday()).cashInHandMinor).toBe(0);
});

test('receives a 304 when nothing has changed', async () => {
  const { agent, device } = await createSignedInEnvironment({ tasks: [{}] });
  const statuses = [];
  device.controls.interceptRequests(async (_config, send) => {
    const response = await send();
    statuses.push(response.status);
    return response;
  });

  await agent.sync.syncNow();

  expect(statuses).toEqual([304]);
});

test('keeps the tasks when a captive portal answers the download', async () => {
  const environment = await createSignedInEnvironment({ tasks: [{}] });
  environment.server.failNext({ path: '/runsheets', status: 200, body: '<html>Log in</html>' });

  await environment.agent.sync.syncNow();

  expect(await environment.listTasks()).toHaveLength(1);
  expect(environment.getSyncStatus().hasServerError).toBe(true);
});

test.each([
  ["lists yesterday's sheet while it has a pending task", 1, 2],
  ["hides yesterday's sheet once it is finished", 2, 0],
])('%s', async (_name, deliveredCount, listedCount) => {
  const environment = await createSignedInEnvironment({ tasks: [{}, {}] });
  await environment.deliver(environment.tasks.slice(0, deliveredCount));

  environment.device.controls.setClock(environment.device.clock.now() + DAY_MS);

  expect(await environment.listTasks()).toHaveLength(listedCount);
});

test('offers only pickup reasons for a pickup', async () => {
  const { agent } = await createSignedInEnvironment();

  const [deliveryReasons, pickupReasons] = await Promise.all(
    ['DELIVERY', 'REVERSE_PICKUP'].map(agent.queries.getReasonCodes),
  );

  expect(deliveryReasons.map(({ code }) => code)).toContain('CONSIGNEE_UNAVAILABLE');
  expect(pickupReasons.map(({ code }) => code)).not.toContain('CONSIGNEE_UNAVAILABLE');
});
