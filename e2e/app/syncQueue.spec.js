import { ApiClient } from '../support/ApiClient';
import { buildFailure } from '../support/captures';
import { expect, test } from '../support/fixtures';
import { deliverNextStop, getSyncBadge, startDayOffline } from './pages/workdaySteps';

async function deliverOffline({ app, hub, agent }) {
  const [task] = await startDayOffline({ app, hub, agent }, [{}]);
  await deliverNextStop(app);
  await getSyncBadge(app, '1 pending').click();
  return task;
}

test('lists a waiting record with its signature, and empties online', async ({
  app,
  hub,
  agent,
}) => {
  const task = await deliverOffline({ app, hub, agent });
  await expect(app.getText(`Delivery ${task.awb}`)).toBeVisible();
  await expect(app.getText(`Signature ${task.awb}`)).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText('Everything is sent')).toBeVisible();
});

test('shows the error of a failed upload, which Retry all sends', async ({ app, hub, agent }) => {
  const task = await deliverOffline({ app, hub, agent });
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route('**/media', (route) => route.fulfill({ status: 503, headers }));
  await app.setOnline(true);
  await expect(app.getText(/^The server had a problem\. Next try at/)).toBeVisible();

  await app.page.unrouteAll();
  await app.getButton('Retry all').click();

  await expect(app.getText('Everything is sent')).toBeVisible();
  const { attempts } = await hub.getTask(task);
  expect(await hub.readMedia(attempts[0].signatureMediaId)).not.toBeNull();
});

test('shows an attempt that clashed as in supervisor review', async ({ app, hub, agent }) => {
  const task = await deliverOffline({ app, hub, agent });
  const secondPhone = await ApiClient.signIn(hub.apiUrl, agent);
  await secondPhone.post('/attempts', buildFailure(task));

  await app.setOnline(true);

  await expect(app.getText('Another attempt reached the server first.')).toBeVisible();
});
