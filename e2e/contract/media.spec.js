import { randomUUID } from 'node:crypto';
import { ONE_PIXEL_PNG, buildDelivery, buildMediaForm } from '../support/captures';
import { expect, test } from './fixtures';

test('stores a file, and repeats the result on a replay', async ({ client, task }) => {
  const attempt = buildDelivery(task);
  await client.post('/attempts', attempt);

  const response = await client.post('/media', buildMediaForm(attempt));
  const replay = await client.post('/media', buildMediaForm(attempt));

  expect(response).toMatchObject({ status: 201, body: { id: attempt.signatureMediaId } });
  expect(replay).toMatchObject({ status: 200, body: response.body });
  const download = await client.send('GET', `/media/${attempt.signatureMediaId}`);
  expect(Buffer.from(await download.arrayBuffer())).toEqual(ONE_PIXEL_PNG);
});

test('refuses a file before its attempt', async ({ client, task }) => {
  const response = await client.post('/media', buildMediaForm(buildDelivery(task)));

  expect(response.status).toBe(404);
});

test('refuses a file that the attempt does not reference', async ({ client, task }) => {
  const attempt = buildDelivery(task);
  await client.post('/attempts', attempt);

  const response = await client.post('/media', buildMediaForm(attempt, { id: randomUUID() }));

  expect(response.status).toBe(422);
});
