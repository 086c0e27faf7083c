import { buildPing } from '../support/captures';
import { expect, test } from './fixtures';

test('acknowledges pings, also on a replay', async ({ client }) => {
  const pings = [buildPing(), buildPing()];
  const body = { pingIds: pings.map(({ id }) => id) };

  expect(await client.post('/pings', { pings })).toMatchObject({ status: 201, body });
  expect(await client.post('/pings', { pings })).toMatchObject({ status: 200, body });
});

test('acknowledges every ping of a batch that is partly stored', async ({ client }) => {
  const pings = [buildPing(), buildPing()];
  await client.post('/pings', { pings: [pings[0]] });

  const response = await client.post('/pings', { pings });

  expect(response).toMatchObject({ status: 201, body: { pingIds: pings.map(({ id }) => id) } });
});
