import { expect, test } from '../support/fixtures';
import {
  addFailurePhoto,
  describeOnlineAndOffline,
  finishSync,
  openForm,
  waitForAttempts,
} from './pages/captureSteps';

describeOnlineAndOffline((isOnline) => {
  for (const type of ['FORWARD_PICKUP', 'REVERSE_PICKUP']) {
    test(`a ${type} needs only the name of who handed over`, async ({ app, hub, agent }) => {
      const [task] = await hub.assignTasks(agent, [{ type }]);
      await app.signIn(agent);
      await app.setOnline(isOnline);

      await openForm(app, task.awb, 'Picked up');
      await app.getField('Handed over by').fill('Suresh Rao');
      await app.getButton('Save pickup').click();
      await finishSync(app, { isOnline });

      expect(await waitForAttempts(hub, task)).toMatchObject({
        status: 'DONE',
        attempts: [{ receiverName: 'Suresh Rao', relation: null, signatureMediaId: null }],
      });
    });
  }
});

test('a pickup fails with a pickup reason', async ({ app, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{ type: 'FORWARD_PICKUP' }]);
  await app.signIn(agent);

  await openForm(app, task.awb, 'Failed');
  await app.getField('Reason').selectOption({ label: 'Parcel not ready' });
  await addFailurePhoto(app, 1);
  await app.getButton('Save failed attempt').click();

  expect(await waitForAttempts(hub, task)).toMatchObject({
    status: 'FAILED',
    attempts: [{ reasonCode: 'SHIPMENT_NOT_READY' }],
  });
});
