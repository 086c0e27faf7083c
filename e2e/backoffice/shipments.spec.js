import { randomUUID } from 'node:crypto';
import { buildFailure } from '../support/captures';
import { createAwb, getToday } from '../support/records';
import { expect, test } from './pages/fixtures';

test.use({ hasOwnHub: false });

const NEW_SHIPMENT = { Consignee: 'Asha Menon', Address: '12, 100 Feet Road' };

test.describe('the whole list', () => {
  test.use({ hasOwnHub: true });

  test('keeps the search and the filters over a reload', async ({ backoffice, page, hub }) => {
    const [expectedTask] = await hub.createTasks([
      { consigneeName: 'Asha Menon', type: 'REVERSE_PICKUP' },
      { consigneeName: 'Asha Menon' },
      { type: 'REVERSE_PICKUP' },
    ]);
    await backoffice.open('/shipments');

    await page.getByLabel('AWB, name, phone or address').fill('asha');
    await expect(page.getByText('2 shipments')).toBeVisible();
    await backoffice.chooseOption('Type', 'Reverse pickup');
    await page.reload();

    await expect(page.getByRole('link', { name: /^DS/ })).toHaveText([expectedTask.awb]);
  });

  test('assigns a selection that spans two pages', async ({ backoffice, page, hub, agent }) => {
    await hub.createTasks(Array(26).fill({}));
    await backoffice.open('/shipments?agentId=none&pageSize=25');

    await page.getByLabel('Select all on this page').first().click();
    await backoffice.getButton('Go to next page').click();
    await expect(page.getByRole('link', { name: /^DS/ })).toHaveCount(1);
    await page.getByLabel('Select all on this page').first().click();
    await backoffice.assignSelection(agent);

    await expect(page.getByText('26 shipments assigned to Ravi Kumar.')).toBeVisible();
    await expect(page.getByText('No shipments match')).toBeVisible();
  });
});

test('assigns with the keyboard alone', async ({ backoffice, page, hub, agent }) => {
  const [task] = await hub.createTasks([{}]);
  await backoffice.open(`/shipments?search=${task.awb}`);

  await backoffice.getRow(task.awb).getByRole('checkbox').press('Space');
  await backoffice.getButton('Assign').press('Enter');
  await expect(backoffice.dialog.getByRole('combobox', { name: 'Agent' })).toBeFocused();
  await page.keyboard.type(agent.employeeId);
  await expect(page.getByRole('option', { name: agent.name })).toBeVisible();
  await page.keyboard.press('Enter');
  await backoffice.getButton('Assign', backoffice.dialog).press('Enter');

  await expect(backoffice.getRow(task.awb)).toContainText(agent.name);
});

test('makes a failed shipment pending by reassigning it', async ({
  backoffice,
  hub,
  agent,
  agentApi,
}) => {
  const otherAgent = await hub.createAgent({ name: 'Priya Sharma' });
  const [task] = await hub.assignTasks(agent, [{}]);
  await agentApi.post('/attempts', buildFailure(task));
  await backoffice.open(`/shipments?search=${task.awb}`);
  await expect(backoffice.getRow(task.awb)).toContainText('Failed');

  await backoffice.selectShipment(task.awb);
  await backoffice.assignSelection(otherAgent);

  await expect(backoffice.getRow(task.awb)).toContainText(/Priya Sharma.*Pending/);
});

test('moves from a page that no longer exists to the last one', async ({ backoffice, hub }) => {
  const [task] = await hub.createTasks([{}]);

  await backoffice.open(`/shipments?search=${task.awb}&page=9`);

  await expect(backoffice.getRow(task.awb)).toBeVisible();
});

test('unassigns a shipment', async ({ backoffice, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await backoffice.open(`/shipments?search=${task.awb}`);

  await backoffice.selectShipment(task.awb);
  await backoffice.getButton('Unassign').click();
  await backoffice.submitDialog('Unassign');

  await expect(backoffice.getRow(task.awb)).toContainText('Unassigned');
});

test('creates a shipment after an invalid amount is corrected', async ({ backoffice }) => {
  const awb = createAwb();
  await backoffice.open(`/shipments?search=${awb}`);

  await backoffice.getButton('New shipment').click();
  await backoffice.submitDialog('Add shipment', {
    ...NEW_SHIPMENT,
    AWB: awb,
    'Cash to collect': '1,250',
  });
  await expect(backoffice.dialog).toContainText('Enter digits, with a point before any decimals.');
  await backoffice.submitDialog('Add shipment', { 'Cash to collect': '1250' });

  await expect(backoffice.getRow(awb)).toContainText('COD ₹1,250');
});

test('refuses a new shipment whose AWB exists', async ({ backoffice, hub }) => {
  const [task] = await hub.createTasks([{}]);
  await backoffice.open(`/shipments?search=${task.awb}`);

  await backoffice.getButton('New shipment').click();
  await backoffice.submitDialog('Add shipment', { ...NEW_SHIPMENT, AWB: task.awb });

  await expect(backoffice.dialog).toContainText(
    'A shipment with this AWB and type already exists.',
  );
  expect((await hub.getTask(task)).consigneeName).toBe(task.consigneeName);
});

test('asks before Escape discards typed text', async ({ backoffice, page }) => {
  await backoffice.open('/shipments');
  await backoffice.getButton('New shipment').click();
  await backoffice.fillFields(NEW_SHIPMENT);

  await page.keyboard.press('Escape');
  await backoffice.getButton('Keep editing').click();

  await expect(page.getByLabel('Consignee', { exact: true })).toHaveValue('Asha Menon');
});

test('records an edit in the timeline', async ({ backoffice, page, hub }) => {
  const [task] = await hub.createTasks([{}]);
  await backoffice.open(`/shipments?shipment=${task.id}`);

  await backoffice.getButton('Edit').click();
  await backoffice.submitDialog('Save', { Pieces: '3' });

  await expect(page.getByRole('list', { name: 'Timeline' }).getByText('→')).toHaveText([
    'Pieces: 1 → 3',
  ]);
});

test('verifies an AWB that an agent added', async ({ backoffice, agentApi }) => {
  const awb = createAwb();
  const items = [{ taskId: randomUUID(), awb }];
  await agentApi.post('/runsheets', { id: randomUUID(), date: getToday(), items });
  await backoffice.open(`/shipments?search=${awb}`);

  await backoffice.getLink(awb).click();
  await backoffice.getButton('Verify').click();
  await backoffice.submitDialog('Verify', NEW_SHIPMENT);

  await expect(backoffice.getRow(awb)).toContainText(/Asha Menon.*Pending/);
});
