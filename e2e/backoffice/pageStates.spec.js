import { expect, test } from './pages/fixtures';

const SUPERVISOR_ROUTES = '**/supervisor/**';
const EMPTY_HUB_TEXTS = {
  Today: 'No agents yet',
  Map: 'No agent has sent a location yet',
  Shipments: 'No shipments yet',
  Review: 'Nothing to review',
  'Run sheets': 'No run sheets yet',
  Agents: '1 account',
};

test('every page of a new hub says that it is empty', async ({ backoffice, page }) => {
  await backoffice.open();

  for (const [section, text] of Object.entries(EMPTY_HUB_TEXTS)) {
    await backoffice.openSection(section);
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('every page shows that it is loading', async ({ backoffice, page }) => {
  await page.route(SUPERVISOR_ROUTES, () => {});
  await backoffice.open();

  for (const section of Object.keys(EMPTY_HUB_TEXTS)) {
    await backoffice.openSection(section);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(section);
    await expect(page.getByRole('status', { name: 'Loading' }).first()).toBeVisible();
  }
});

test('every page reports a failed request and recovers on retry', async ({ backoffice, page }) => {
  await backoffice.open('/import');

  for (const [section, text] of Object.entries(EMPTY_HUB_TEXTS)) {
    await page.route(SUPERVISOR_ROUTES, (route) => route.abort());
    await backoffice.openSection(section);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(section);
    await expect(backoffice.getButton('Try again').last()).toBeVisible();
    await expect(page.getByText(text)).toBeHidden();

    await page.unroute(SUPERVISOR_ROUTES);
    await backoffice.getButton('Try again').last().click();
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('a failed save keeps the form’s values', async ({ backoffice, page }) => {
  await backoffice.open('/shipments');
  await backoffice.getButton('New shipment').click();
  await page.route(SUPERVISOR_ROUTES, (route) =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );

  await backoffice.submitDialog('Add shipment', {
    AWB: 'DS0001',
    Consignee: 'Asha',
    Address: 'Domlur',
  });

  await expect(backoffice.dialog.getByRole('alert')).toContainText('The server has a problem.');
  await expect(backoffice.dialog.getByLabel('Consignee')).toHaveValue('Asha');
});
