import { ApiClient } from '../support/ApiClient';
import { buildDelivery } from '../support/captures';
import { expect, test } from './pages/fixtures';

const getAttempt = (page, name) => page.getByRole('region', { name: `Attempt by ${name}` });

test.describe('Ravi delivers offline, and Priya’s delivery of the same task syncs first', () => {
  test.beforeEach(async ({ backoffice, hub, agent, agentApi }) => {
    const otherAgent = await hub.createAgent({ name: 'Priya Sharma' });
    const otherAgentApi = await ApiClient.signIn(hub.apiUrl, otherAgent);
    const [task] = await hub.assignTasks(agent, [{ paymentMode: 'COD', codAmount: '500.00' }]);
    const [movedTask] = await hub.moveTasks(otherAgent, [task]);
    await otherAgentApi.post('/attempts', buildDelivery(movedTask, { codCollected: '500.00' }));
    const body = buildDelivery(task, { codCollected: '500.00', receiverName: 'Gate guard' });
    expect((await agentApi.send('POST', '/attempts', { body })).status).toBe(409);
    await backoffice.open('/review');
  });

  test('keeps the first attempt and voids the duplicate’s cash', async ({ backoffice, page }) => {
    await expect(getAttempt(page, 'Priya Sharma')).toContainText('Counts');
    await expect(getAttempt(page, 'Ravi Kumar')).toContainText('Gate guard');

    await page.getByText('Void the duplicate’s cash').click();
    await backoffice.getButton('Keep Priya Sharma’s').click();
    await expect(page.getByText('Nothing to review')).toBeVisible();

    await backoffice.openSection('Today');
    await expect(backoffice.getRow('Ravi Kumar')).toContainText('₹0');
    await expect(backoffice.getRow('Priya Sharma')).toContainText('₹500');
  });

  test('accepts the clashing attempt with a note', async ({ backoffice, page }) => {
    await page.getByLabel('Note').fill('Confirmed by phone');
    await backoffice.getButton('Accept Ravi Kumar’s').click();
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await page.getByText('Settled', { exact: true }).click();

    await expect(page.getByRole('article')).toContainText(
      /Accepted by Anita Rao.*Confirmed by phone/,
    );
    await expect(getAttempt(page, 'Ravi Kumar')).toContainText('Counts');
  });

  test('voids a duplicate’s cash after the review is settled', async ({ backoffice, page }) => {
    await backoffice.getButton('Keep Priya Sharma’s').click();
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await page.getByText('Settled', { exact: true }).click();

    await backoffice.getButton('Void cash').click();

    await expect(getAttempt(page, 'Ravi Kumar')).toContainText('₹500 · voided');
  });
});

test('explains another flag and settles it in one action', async ({
  backoffice,
  page,
  hub,
  agent,
  agentApi,
}) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await agentApi.post('/attempts', buildDelivery(task, { isMockLocation: true }));
  await backoffice.open('/review');
  await expect(page.getByRole('article')).toContainText('The position came from another app');

  await backoffice.getButton('Mark as reviewed').click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});
