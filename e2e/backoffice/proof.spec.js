import { randomUUID } from 'node:crypto';
import { buildDelivery, buildMediaForm } from '../support/captures';
import { expect, test } from './pages/fixtures';

test.use({ hasOwnHub: false });

test('shows Uploading on every task of a bulk delivery, then the shared signature', async ({
  backoffice,
  hub,
  agent,
  agentApi,
}) => {
  const tasks = await hub.assignTasks(agent, [{}, {}]);
  const sharedFields = { bulkGroupId: randomUUID(), signatureMediaId: randomUUID() };
  const attempts = tasks.map((task) => buildDelivery(task, sharedFields));
  for (const attempt of attempts) await agentApi.post('/attempts', attempt);
  await backoffice.open();
  for (const task of tasks) {
    await backoffice.goTo(`/?shipment=${task.id}`);
    await expect(backoffice.dialog).toContainText('Uploading');
  }

  await agentApi.post('/media', buildMediaForm(attempts[0]));

  await backoffice.expectImage('Signature');
  await backoffice.goTo(`/?shipment=${tasks[0].id}`);
  await backoffice.expectImage('Signature');
});

test('shows the distance from the address and downloads the PDF', async ({
  backoffice,
  hub,
  agent,
  agentApi,
}) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  await agentApi.post('/attempts', buildDelivery(task, { lat: task.lat + 0.001 }));
  await backoffice.open(`/?shipment=${task.id}`);
  await expect(backoffice.dialog).toContainText('111 m from the address');

  const file = await backoffice.downloadFile('Proof as PDF');

  expect(file.name).toBe(`proof-${task.awb}.pdf`);
  expect(file.content.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('closes an enlarged signature with Escape and leaves the shipment open', async ({
  backoffice,
  page,
  hub,
  agent,
  agentApi,
}) => {
  const [task] = await hub.assignTasks(agent, [{}]);
  const attempt = buildDelivery(task);
  await agentApi.post('/attempts', attempt);
  await agentApi.post('/media', buildMediaForm(attempt));
  await backoffice.open(`/?shipment=${task.id}`);
  const images = page.locator('img[src^="blob:"]');

  await backoffice.getButton('Signature').press('Enter');
  await expect(images).toHaveCount(2);
  await page.keyboard.press('Escape');

  await expect(images).toHaveCount(1);
  await expect(backoffice.getButton('Signature')).toBeFocused();
});

test.describe('in a browser with another zone and locale', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'de-DE' });

  test('shows times and money as the hub does', async ({ backoffice, hub, agent, agentApi }) => {
    const [task] = await hub.assignTasks(agent, [{ paymentMode: 'COD', codAmount: '1250.50' }]);
    await agentApi.post('/attempts', buildDelivery(task, { capturedAt: '2026-03-01T20:00:00Z' }));

    await backoffice.open(`/?shipment=${task.id}`);

    await expect(backoffice.dialog).toContainText(/Mon,? 2 Mar,? 1:30\sam/);
    await expect(backoffice.dialog).toContainText('COD ₹1,250.50');
  });
});
