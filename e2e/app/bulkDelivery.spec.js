import { ApiClient } from '../support/ApiClient';
import { buildDelivery } from '../support/captures';
import { expect, test } from '../support/fixtures';
import {
  describeOnlineAndOffline,
  finishSync,
  openForm,
  waitForAttempts,
  waitForMedia,
} from './pages/captureSteps';

const LONG_PRESS_MS = 900;

function buildBuildingTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) => ({
    consigneeName: `Tenant ${index + 1}`,
    address: `Floor ${index + 1}, Orion Tech Park, Domlur`,
    ...(index < 2 && { paymentMode: 'COD', codAmount: '250.00' }),
  }));
}

async function saveBulkDelivery(app, taskCount) {
  await app.getField('Received by').fill('Front desk');
  await app.getField('Relation').selectOption({ label: 'Security' });
  await expect(app.getText('Total due ₹500')).toBeVisible();
  await app.getButton('Full amount').click();
  await app.drawSignature();
  await app.getButton(`Save ${taskCount} deliveries`).click();
  await expect(app.getText('Deliveries saved')).toBeVisible();
}

describeOnlineAndOffline((isOnline) => {
  test('five selected parcels share one group and one signature', async ({ app, hub, agent }) => {
    const tasks = await hub.assignTasks(agent, buildBuildingTasks(5));
    await app.signIn(agent);
    await app.setOnline(isOnline);

    await app.getButton(/^Deliveries/).click();
    await app.getField(new RegExp(tasks[0].awb)).click({ delay: LONG_PRESS_MS });
    for (const task of tasks.slice(1)) await app.getField(new RegExp(task.awb)).click();
    await app.getButton(/^Deliver 5 together/).click();
    await saveBulkDelivery(app, 5);
    await app.getButton('Back').click();
    await finishSync(app, { isOnline });

    const serverTasks = await Promise.all(tasks.map((task) => waitForAttempts(hub, task)));
    const attempts = serverTasks.map((task) => task.attempts[0]);
    const { bulkGroupId, signatureMediaId } = attempts[0];
    expect(bulkGroupId).not.toBeNull();
    expect(attempts).toMatchObject(
      ['250.00', '250.00', null, null, null].map((codCollected) => ({
        bulkGroupId,
        signatureMediaId,
        codCollected,
      })),
    );
    await waitForMedia(hub, signatureMediaId);
  });
});

test('when one of 50 clashes, the other 49 stand', async ({ app, hub, agent }) => {
  const tasks = await hub.assignTasks(agent, buildBuildingTasks(50));
  await app.signIn(agent);
  await app.setOnline(false);
  await openForm(app, tasks[0].awb, /^49 more parcels here/);
  await saveBulkDelivery(app, 50);

  const secondPhone = await ApiClient.signIn(hub.apiUrl, agent);
  await secondPhone.post('/attempts', buildDelivery(tasks[0], { codCollected: '250.00' }));
  await finishSync(app, { isOnline: false });

  const [clashingTask, ...otherTasks] = await Promise.all(tasks.map((task) => hub.getTask(task)));
  expect(clashingTask.attempts.map((attempt) => attempt.reviewReasons)).toEqual([[], ['CONFLICT']]);
  expect(otherTasks).toMatchObject(
    Array(49).fill({ status: 'DONE', attempts: [{ reviewReasons: [] }] }),
  );
  await waitForMedia(hub, otherTasks[0].attempts[0].signatureMediaId);
});
