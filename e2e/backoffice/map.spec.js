import { buildPing } from '../support/captures';
import { expect, test } from './pages/fixtures';

const getMap = (page) => page.getByRole('application', { name: 'Map' });

test('shows a labelled agent, a legend and a scale without tiles', async ({
  backoffice,
  page,
  agent,
  agentApi,
}) => {
  await backoffice.open('/map');
  await expect(page.getByText('No agent has sent a location yet')).toBeVisible();

  await agentApi.post('/pings', { pings: [buildPing()] });

  await expect(getMap(page).getByText(agent.name)).toBeInViewport();
  await expect(getMap(page).getByText(/^\d+ m$/)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Legend' })).toContainText('No recent ping');
});

test('shows one agent’s stops and path, and opens a stop', async ({
  backoffice,
  page,
  hub,
  agent,
  agentApi,
}) => {
  const [task] = await hub.assignTasks(agent, [{ lat: 12.98 }, { lat: null, lng: null }]);
  await agentApi.post('/pings', { pings: [buildPing(), buildPing({ lng: 77.65 })] });
  await backoffice.open('/map');

  await backoffice.getButton(agent.name, getMap(page)).click();
  await expect(page.getByRole('list', { name: 'Stops' })).toContainText('Not on the map');
  await expect(getMap(page).locator('.ping-point')).toHaveCount(2);
  await getMap(page).getByRole('button', { name: task.awb }).click();

  await expect(page.getByRole('dialog', { name: task.awb })).toBeVisible();
});

test('requests tiles from the configured address', async ({ backoffice, page, baseURL }) => {
  const json = { mapTileUrl: `${baseURL}/tiles/{z}/{x}/{y}.png`, mapTileAttribution: 'Hub maps' };
  await page.route('**/supervisor/settings', (route) => route.fulfill({ json }));
  const tileRequest = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);

  await backoffice.open('/map');

  await tileRequest;
  await expect(getMap(page)).toContainText('Hub maps');
});
