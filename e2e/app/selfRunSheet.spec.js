import { expect, test } from '../support/fixtures';
import { createAwb } from '../support/records';
import {
  deliverParcel,
  describeOnlineAndOffline,
  finishSync,
  waitForAttempts,
  waitForMedia,
} from './pages/captureSteps';

async function openSelfRunSheet(app) {
  await app
    .getButton(/^New self-DRS/)
    .first()
    .click();
}

async function scanIntoList(app, awb) {
  await app.scan(awb);
  await expect(app.getText(`${awb} added`)).toBeVisible();
}

async function assignToAnotherAgent(hub) {
  const [task] = await hub.assignTasks(await hub.createAgent({ name: 'Sunil Das' }), [{}]);
  return task;
}

describeOnlineAndOffline((isOnline) => {
  test('a scanned list survives a restart and becomes a run sheet', async ({ app, hub, agent }) => {
    const [knownTask] = await hub.createTasks([{}]);
    const unknownAwb = createAwb();
    await app.signIn(agent);
    await app.setOnline(isOnline);

    await openSelfRunSheet(app);
    await scanIntoList(app, knownTask.awb);
    await scanIntoList(app, unknownAwb);
    await app.restart();
    await openSelfRunSheet(app);
    await app.scan(knownTask.awb);
    await expect(app.getText(`${knownTask.awb} is already on this sheet`)).toBeVisible();
    await app.getButton('Create run sheet').click();
    await finishSync(app, { isOnline });

    await expect.poll(async () => (await hub.findTask(unknownAwb))?.status).toBe('PENDING_VERIFY');
    const { runSheetId } = await hub.findTask(unknownAwb);
    expect(await hub.getTask(knownTask)).toMatchObject({ status: 'PENDING', runSheetId });
  });
});

test("another agent's AWB is rejected as it is scanned", async ({ app, hub, agent }) => {
  const { awb } = await assignToAnotherAgent(hub);
  await app.signIn(agent);

  await openSelfRunSheet(app);
  await app.scan(awb);

  await expect(app.getText(`${awb} is with another agent or hub`)).toBeVisible();
  await expect(app.getText('0 of 200 shipments')).toBeVisible();
});

test('proof on an AWB that is rejected after an offline submit still arrives', async ({
  app,
  hub,
  agent,
}) => {
  const task = await assignToAnotherAgent(hub);
  await app.signIn(agent);
  await app.setOnline(false);
  await openSelfRunSheet(app);
  await scanIntoList(app, task.awb);
  await app.getButton('Create run sheet').click();

  await deliverParcel(app, task.awb);
  await finishSync(app, { isOnline: false, pendingCount: 2 });

  await expect(app.getText('Self-DRS: 1 AWB not accepted')).toBeVisible();
  const { status, attempts } = await waitForAttempts(hub, task);
  expect(status).toBe('PENDING');
  expect(attempts[0].reviewReasons).toContain('CONFLICT');
  await waitForMedia(hub, attempts[0].signatureMediaId);
});
