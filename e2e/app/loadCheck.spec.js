import { expect, test } from '../support/fixtures';
import { createAwb } from '../support/records';

test('an offline load check finds missing and unexpected parcels', async ({ app, hub, agent }) => {
  const [loadedTask, missingTask] = await hub.assignTasks(agent, [{ pieces: 3 }, {}]);
  const unexpectedAwb = createAwb();
  await app.signIn(agent);
  await app.setOnline(false);

  await app.getButton(/^Load check/).click();
  await app.scan(loadedTask.awb);
  await expect(app.getText('Check that you have all 3 pieces.')).toBeVisible();
  await app.scan(unexpectedAwb);
  await expect(app.getText(`${unexpectedAwb} is not one of your deliveries`)).toBeVisible();
  await app.restart();
  await app.getButton(/^Load check/).click();

  await expect(app.getText('1 of 2 parcels loaded')).toBeVisible();
  await expect(app.page.getByRole('checkbox')).toHaveText([new RegExp(missingTask.awb)]);
  await app.page.getByRole('tab', { name: 'Unexpected 1' }).click();
  await expect(app.getText(unexpectedAwb)).toBeVisible();
});

test('a keyboard-wedge scanner loads parcels without a tap', async ({ app, hub, agent }) => {
  const tasks = await hub.assignTasks(agent, [{}, {}]);
  await app.signIn(agent);
  await app.getButton('Load check').click();
  await app.getText('0 of 2 parcels loaded').waitFor();

  for (const { awb } of tasks) await app.page.keyboard.type(`${awb}\n`);

  await expect(app.getText('2 of 2 parcels loaded')).toBeVisible();
});
