import { expect, test } from '../support/fixtures';
import { createAwb } from '../support/records';
import { describeOnlineAndOffline } from './pages/captureSteps';

describeOnlineAndOffline((isOnline) => {
  test('a label with several codes opens its task', async ({ app, hub, agent }) => {
    const [, task] = await hub.assignTasks(agent, [{}, { consigneeName: 'Arjun Shetty' }]);
    await app.signIn(agent);
    await app.setOnline(isOnline);

    await app.getButton('Scan').click();
    await app.scan('8901234567890', `https://track.example.com/${task.awb}`);

    await expect(app.getButton('Deliver')).toBeVisible();
    await expect(app.getText('Arjun Shetty')).toBeVisible();
  });

  test('an unknown AWB can start a self-DRS', async ({ app, agent }) => {
    const awb = createAwb();
    await app.signIn(agent);
    await app.setOnline(isOnline);

    await app.getButton('Scan').click();
    await app.scan(awb);
    await app.getButton('Add to self-DRS').click();

    await expect(app.getText(`${awb} added`)).toBeVisible();
  });
});

test('without the camera, keystrokes and Enter open the task', async ({ app, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await app.signIn(agent);
  await app.callControl('setCameraPermission', 'DENIED');

  await app.getButton('Scan').click();
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.getField('Type an AWB').pressSequentially(`]C1${task.awb}\n`);

  await expect(app.getButton('Deliver')).toBeVisible();
});
