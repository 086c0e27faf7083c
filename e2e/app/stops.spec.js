import { expect, test } from '../support/fixtures';
import { addFailurePhoto, openForm } from './pages/captureSteps';
import {
  deliverOpenTask,
  expectRowOrder,
  getSyncBadge,
  getTaskRow,
  openDeliveries,
  openTab,
  reconnect,
  startDayOffline,
} from './pages/workdaySteps';

const POSITION = { lat: 12.9719, lng: 77.6412 };
const buildStopToTheNorth = (latitudeOffset) => ({ lat: POSITION.lat + latitudeOffset });

test('the stop order survives a restart and a download', async ({ app, hub, agent }) => {
  const [unmapped, far, near, middle] = await startDayOffline({ app, hub, agent }, [
    { lat: null, lng: null },
    ...[0.04, 0.01, 0.02].map(buildStopToTheNorth),
  ]);
  await app.callControl('setPosition', POSITION);

  await openDeliveries(app);
  await app.getButton('Order my stops').click();
  await app.getButton('Order stops').click();
  await expect(app.getText('4.4 km in straight lines from here.')).toBeVisible();
  await expectRowOrder(app, [near, middle, far, unmapped]);

  await app.restart();
  const [added] = await hub.assignTasks(agent, [buildStopToTheNorth(0.03)]);
  await reconnect(app);
  await openDeliveries(app);
  await expectRowOrder(app, [near, middle, added, far, unmapped]);
});

test('any stop can be made the next one offline', async ({ app, hub, agent }) => {
  const [, task] = await startDayOffline({ app, hub, agent }, [
    {},
    { consigneeName: 'Kiran Rao', lat: 12.99 },
  ]);

  await openForm(app, task.awb, 'Make this the next stop');
  await expect(app.getText('Kiran Rao is your next stop')).toBeVisible();
  await app.restart();

  await expect(app.getButton(/^Next stop, Kiran Rao/)).toBeVisible();
});

test('Navigate hands the stop to the navigation app offline', async ({ app, hub, agent }) => {
  const [task] = await startDayOffline({ app, hub, agent }, [{ lat: 12.98, lng: 77.65 }]);

  await openForm(app, task.awb, 'Navigate');

  const { openedUrls } = await app.callControl('getState');
  expect(openedUrls).toEqual(['geo:12.98,77.65?q=12.98,77.65']);
});

test('the other parcels at an address open as a bulk delivery', async ({ app, hub, agent }) => {
  const floors = [3, 5, 6].map((floor) => ({ address: `Floor ${floor}, Orion Tech Park, Domlur` }));
  const [otherTask, ...tasks] = await startDayOffline({ app, hub, agent }, [{}, ...floors]);

  await openForm(app, tasks[0].awb, /^2 more parcels here/);
  await app.drawSignature();
  await app.getButton('Save 3 deliveries').click();
  await expect(getSyncBadge(app, '1 pending')).toBeVisible();
  await reconnect(app);

  const serverTasks = await Promise.all([otherTask, ...tasks].map((task) => hub.getTask(task)));
  expect(serverTasks.map(({ status }) => status)).toEqual(['PENDING', 'DONE', 'DONE', 'DONE']);
});

test('Try again offline keeps both attempts, and they do not clash', async ({
  app,
  hub,
  agent,
}) => {
  const [task] = await startDayOffline({ app, hub, agent }, [{}]);
  await openForm(app, task.awb, 'Failed');
  await app.getField('Reason').selectOption('CONSIGNEE_UNAVAILABLE');
  await addFailurePhoto(app, 1);
  await app.getButton('Save failed attempt').click();

  await openDeliveries(app);
  await openTab(app, 'Failed 1');
  await getTaskRow(app, task).click();
  await app.getButton('Try again').click();
  await deliverOpenTask(app);
  await openTab(app, 'Done 1');
  await app.getButton('Back').click();
  await reconnect(app);

  const { status, attempts } = await hub.getTask(task);
  expect(status).toBe('DONE');
  expect(attempts.map(({ outcome }) => outcome).toSorted()).toEqual(['DONE', 'FAILED']);
  expect(attempts.flatMap(({ reviewReasons }) => reviewReasons)).toEqual([]);
});
