import { expect, test } from '../support/fixtures';
import { finishSync, openForm, waitForAttempts } from './pages/captureSteps';

const DEGREES_PER_TWO_KILOMETRES = 0.018;

test('saving far from the stop warns, saves and goes to review', async ({ app, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await app.signIn(agent);
  await app.setOnline(false);
  const position = { lat: task.lat + DEGREES_PER_TWO_KILOMETRES, lng: task.lng, accuracyM: 8 };
  await app.callControl('setPosition', position);

  await openForm(app, task.awb, 'Deliver');
  await expect(app.getText('You are 2.0 km from the address')).toBeVisible();
  await app.drawSignature();
  await app.getButton('Save delivery').click();
  await finishSync(app, { isOnline: false });

  expect(await waitForAttempts(hub, task)).toMatchObject({
    status: 'DONE',
    attempts: [{ reviewReasons: ['OUTSIDE_GEOFENCE'] }],
  });
});
