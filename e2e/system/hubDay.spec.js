import { getTaskRow, openDeliveries } from '../app/pages/workdaySteps';
import { expect, test } from '../backoffice/pages/fixtures';
import { createAwb } from '../support/records';

test('a shipment goes from the manifest to a closed run sheet', async ({
  backoffice,
  page,
  app,
  agent,
}) => {
  const awb = createAwb();
  await app.signIn(agent);
  await backoffice.open('/import');

  await test.step('the supervisor imports and assigns', async () => {
    await backoffice.chooseManifest([
      ['AWB', 'Consignee', 'Address', 'COD'],
      [awb, 'Meera Nair', '14 5th Cross', '500'],
    ]);
    await backoffice.getButton('Import 1 shipment').click();
    await backoffice.getLink('Assign shipments').click();
    await backoffice.selectShipment(awb);
    await backoffice.assignSelection(agent);
    await backoffice.openSection('Today');
    await expect(backoffice.getRow(agent.name)).toContainText('0 of 1 done');
  });

  await test.step('the task appears in the open app, and the agent delivers it', async () => {
    await openDeliveries(app);
    await getTaskRow(app, { awb }).click();
    await app.getButton('Deliver').click();
    await app.getField('Cash collected').fill('500');
    await app.drawSignature();
    await app.getButton('Save delivery').click();
  });

  await test.step('Today changes without a reload', async () => {
    await expect(backoffice.getRow(agent.name)).toContainText('1 of 1 done');
    await expect(backoffice.getTotal('Cash in hand')).toHaveText('₹500');
  });

  await test.step('the signature is visible', async () => {
    await backoffice.getTotal('Done').click();
    await backoffice.getLink(awb).click();
    await backoffice.expectImage('Signature');
    await page.keyboard.press('Escape');
  });

  await test.step('the sheet closes with the right cash', async () => {
    await backoffice.openSection('Run sheets');
    await backoffice.getLink(agent.name).click();
    await expect(backoffice.getTotal('Expected cash')).toHaveText('₹500');
    await backoffice.getButton('Close sheet').click();
    await backoffice.submitDialog('Close sheet', { 'Counted cash': '500' });
    await expect(page.getByRole('group', { name: 'Counted cash' })).toContainText('Cash matches');
    await expect(page.getByText('Closed by Anita Rao')).toBeVisible();
  });
});
