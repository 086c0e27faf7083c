import { buildDelivery, buildPing } from '../support/captures';
import { expect, test } from './pages/fixtures';

const HOUR_MS = 60 * 60 * 1000;

test('shows a delivery and its cash without a reload', async ({
  backoffice,
  hub,
  agent,
  agentApi,
}) => {
  const [task] = await hub.assignTasks(agent, [{ paymentMode: 'COD', codAmount: '125000.50' }, {}]);
  await backoffice.open();
  await expect(backoffice.getRow(agent.name)).toContainText('0 of 2 done');

  await agentApi.post('/attempts', buildDelivery(task, { codCollected: '125000.50' }));

  await expect(backoffice.getRow(agent.name)).toContainText('1 of 2 done');
  await expect(backoffice.getTotal('Cash in hand')).toHaveText('₹1,25,000.50');
});

test('marks a stale ping and a low battery', async ({ backoffice, agent, agentApi }) => {
  await backoffice.open();
  const at = new Date(Date.now() - 2.5 * HOUR_MS).toISOString();

  await agentApi.post('/pings', { pings: [buildPing({ at, batteryPct: 9 })] });

  await expect(backoffice.getRow(agent.name).getByTitle('No recent location')).toHaveText(
    '2 h ago',
  );
  await expect(backoffice.getRow(agent.name)).toContainText('9% low');
});

test('catches up on changes that it missed while disconnected', async ({
  backoffice,
  page,
  hub,
  agent,
}) => {
  let isConnectable = true;
  let socket;
  await page.routeWebSocket('**/events', (route) => {
    socket = route;
    return isConnectable ? route.connectToServer() : route.close();
  });
  await backoffice.open();
  isConnectable = false;
  await socket.close();
  await expect(page.getByLabel('Live updates')).toHaveText('Connecting');

  await hub.assignTasks(agent, [{}, {}, {}]);
  isConnectable = true;

  await backoffice.waitUntilLive();
  await expect(backoffice.getTotal('Assigned')).toHaveText('3');
});
