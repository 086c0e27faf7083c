import { ApiClient } from '../support/ApiClient';
import { buildDelivery, buildPing } from '../support/captures';
import { createAwb } from '../support/records';
import { expect, test } from './pages/fixtures';

const MARKUP = '<marquee>Shop</marquee>';

async function expectMarkupAsText(page, scope = page.getByRole('main')) {
  await expect(scope).toContainText(MARKUP);
  await expect(page.locator('marquee')).toHaveCount(0);
}

test('markup in names stays text on every page', async ({ backoffice, page, hub }) => {
  const agent = await hub.createAgent({ name: MARKUP });
  const agentApi = await ApiClient.signIn(hub.apiUrl, agent);
  const [task] = await hub.assignTasks(agent, [{ consigneeName: MARKUP, address: MARKUP }]);
  await agentApi.post(
    '/attempts',
    buildDelivery(task, { receiverName: MARKUP, isMockLocation: true }),
  );
  await agentApi.post('/pings', { pings: [buildPing()] });
  await backoffice.open();

  const sheetPath = `/run-sheets/${task.runSheetId}`;
  const paths = [
    '/',
    '/shipments',
    '/review',
    '/run-sheets',
    sheetPath,
    `${sheetPath}/print`,
    '/agents',
  ];
  for (const path of paths) {
    await backoffice.goTo(path);
    await expectMarkupAsText(page);
  }
  for (const path of ['/map', `/map?agentId=${agent.id}`]) {
    await backoffice.goTo(path);
    await expectMarkupAsText(page, page.getByRole('application', { name: 'Map' }));
  }
  await backoffice.goTo(`/?shipment=${task.id}`);
  await expectMarkupAsText(page, backoffice.dialog);
});

test('markup stays text in a confirmation and a toast', async ({ backoffice, page, hub }) => {
  await hub.createAgent({ name: MARKUP });
  await backoffice.open('/agents');

  await backoffice.getButton('Deactivate').click();
  await expectMarkupAsText(page, backoffice.dialog);
  await backoffice.submitDialog('Deactivate');

  await expectMarkupAsText(page, page.getByRole('alert'));
});

test('markup in a manifest stays text in its preview', async ({ backoffice, page }) => {
  await backoffice.open('/import');

  await backoffice.chooseManifest([
    ['AWB', 'Consignee', 'Address', MARKUP],
    [createAwb(), MARKUP, 'Domlur', ''],
  ]);

  await expectMarkupAsText(page);
});
