import { expect, test } from '../support/fixtures';
import { getTaskRow, openDeliveries } from './pages/workdaySteps';

test('the map plots the stops online and is unavailable offline', async ({ app, hub, agent }) => {
  const [, task] = await hub.assignTasks(agent, [
    {},
    { consigneeName: 'Kiran Rao', lat: 12.99, lng: 77.66 },
    { lat: null, lng: null },
  ]);
  await app.signIn(agent);
  await openDeliveries(app);

  await app.getButton('Map').click();
  await expect(app.page.getByTestId('stop-marker')).toHaveCount(2);
  await expect(app.getText('1 shipment without a map position')).toBeVisible();
  await app.getButton('Kiran Rao').click();
  await expect(getTaskRow(app, task)).toBeVisible();

  await app.setOnline(false);
  await expect(app.getText('Map unavailable offline')).toBeVisible();
});

test('a new assignment appears on the open list with a toast', async ({ app, hub, agent }) => {
  await hub.assignTasks(agent, [{}]);
  await app.signIn(agent);
  await openDeliveries(app);

  const [task] = await hub.assignTasks(agent, [{}]);

  await expect(app.getText('1 new shipment')).toBeVisible();
  await expect(getTaskRow(app, task)).toBeVisible();
});

test('a reassigned task leaves the open list with a toast', async ({ app, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}, {}]);
  await app.signIn(agent);
  await openDeliveries(app);

  await hub.moveTasks(await hub.createAgent(), [task]);

  await expect(app.getText('1 shipment withdrawn')).toBeVisible();
  await expect(getTaskRow(app, task)).toBeHidden();
});
