import { expect, test } from '../support/fixtures';
import { openForm } from './pages/captureSteps';
import { reconnect, startDayOffline } from './pages/workdaySteps';

const buildCodTask = (codAmount) => ({ paymentMode: 'COD', codAmount });

test('the day summary made offline equals the server’s totals', async ({ app, hub, agent }) => {
  const [pickup, ...deliveries] = await startDayOffline({ app, hub, agent }, [
    { type: 'FORWARD_PICKUP' },
    ...['499.10', '1250.20', '75.00'].map(buildCodTask),
  ]);
  for (const task of deliveries.slice(0, 2)) {
    await openForm(app, task.awb, 'Deliver');
    await app.getButton('Full amount').click();
    await app.drawSignature();
    await app.getButton('Save delivery').click();
  }
  await openForm(app, pickup.awb, 'Picked up');
  await app.getButton('Save pickup').click();

  await app.getButton(/^Cash in hand/).click();
  await expect(app.getField('Cash to hand over: ₹1,749.30')).toBeVisible();
  await expect(app.getField('Parcels to return: 1')).toBeVisible();
  await expect(app.getField('Pickups collected: 1')).toBeVisible();
  await expect(app.getText('3 items not sent yet')).toBeVisible();
  await app.getButton('Back').click();
  await reconnect(app);

  const runSheet = await hub.api.get(`/supervisor/runsheets/${pickup.runSheetId}`);
  expect(runSheet.expectedCash).toBe('1749.30');
  expect(runSheet.tasks.filter((task) => task.isToReturn)).toHaveLength(1);
  expect(runSheet.tasks.filter((task) => task.isCollected)).toHaveLength(1);
  await expect(app.getButton('Cash in hand, ₹1,749.30')).toBeVisible();
});

test('End duty stops tracking, also after a restart', async ({ app, agent }) => {
  await app.signIn(agent);
  await app.setOnline(false);

  await app.getButton(/^Cash in hand/).click();
  await app.getButton('End duty').click();
  await expect(app.getButton('Start duty')).toBeVisible();
  await app.restart();

  await expect(app.page.getByRole('switch', { name: 'On duty' })).not.toBeChecked();
  expect((await app.callControl('getState')).isBackgroundTracking).toBe(false);
});
