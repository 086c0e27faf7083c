import { buildDelivery } from '../support/captures';
import { getToday } from '../support/records';
import { expect, test } from './pages/fixtures';

test.use({ hasOwnHub: false });

const COD_TASK = { paymentMode: 'COD', codAmount: '500.00' };
const buildCashDelivery = (task) => buildDelivery(task, { codCollected: task.codAmount });

test('closes a sheet with a shortfall and lists the parcel to take back', async ({
  backoffice,
  hub,
  agent,
  agentApi,
}) => {
  const [deliveredTask, pendingTask] = await hub.assignTasks(agent, [COD_TASK, {}]);
  await agentApi.post('/attempts', buildCashDelivery(deliveredTask));
  await backoffice.open(`/run-sheets?agentId=${agent.id}`);

  await backoffice.getLink(agent.name).click();
  await backoffice.getButton('Close sheet').click();
  await expect(backoffice.dialog.getByRole('listitem')).toHaveText([pendingTask.awb]);
  await backoffice.submitDialog('Close sheet', { 'Counted cash': '450' });
  await expect(backoffice.getTotal('Counted cash')).toHaveText('₹450');
  await backoffice.goTo(`/run-sheets?agentId=${agent.id}`);

  await expect(backoffice.getRow(agent.name)).toContainText(/₹50 short\s*Closed/);
});

test('shows cash that arrives after the closing', async ({
  backoffice,
  page,
  hub,
  agent,
  agentApi,
}) => {
  const [task] = await hub.assignTasks(agent, [COD_TASK]);
  await hub.api.post(`/supervisor/runsheets/${task.runSheetId}/close`, { countedCash: '0' });
  await backoffice.open(`/run-sheets/${task.runSheetId}`);

  await agentApi.post('/attempts', buildCashDelivery(task));

  await expect(page.getByText('The expected cash changed from ₹0 to ₹500')).toBeVisible();
  await expect(backoffice.getRow(task.awb)).toContainText('₹500 · after closing');
});

test('exports the day', async ({ backoffice, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await backoffice.open('/run-sheets');

  const file = await backoffice.downloadFile('Export today');

  expect(file.name).toBe(`results-${getToday()}.csv`);
  expect(file.content.toString()).toContain(task.awb);
});

test('prints a barcode per shipment and no navigation', async ({
  backoffice,
  page,
  hub,
  agent,
}) => {
  const tasks = await hub.assignTasks(agent, [{}, COD_TASK]);
  await backoffice.open(`/run-sheets/${tasks[0].runSheetId}`);

  await backoffice.getLink('Print').click();
  await page.emulateMedia({ media: 'print' });

  for (const { awb } of tasks) {
    const bars = page.getByRole('img', { name: `Barcode ${awb}` }).locator('g rect');
    await expect(bars.first()).toBeVisible();
  }
  await expect(page.getByRole('navigation')).toBeHidden();
});
