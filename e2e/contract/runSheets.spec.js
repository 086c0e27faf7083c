import dayjs from 'dayjs';
import reasonCodes from '../../dev/fakeServer/reasonCodes.json';
import { getToday } from '../support/records';
import { expect, test } from './fixtures';

const getDate = (dayOffset) => dayjs(getToday()).add(dayOffset, 'day').format('YYYY-MM-DD');

test('returns no run sheet to an agent without work', async ({ client }) => {
  expect(await client.getRunSheets()).toEqual([]);
});

test("returns today's run sheet with its tasks", async ({ client, hub, agent }) => {
  const [task] = await hub.assignTasks(agent, [{ paymentMode: 'COD', codAmount: '500' }]);

  expect(await client.getRunSheets()).toMatchObject([
    {
      id: task.runSheetId,
      date: getToday(),
      source: 'ASSIGNED',
      status: 'OPEN',
      tasks: [{ id: task.id, status: 'PENDING', codAmount: '500.00', attempts: [] }],
    },
  ]);
});

test('returns a later run sheet only for its date, with earlier open ones', async ({
  client,
  hub,
  agent,
  task,
}) => {
  await hub.assignTasks(agent, [{}], getDate(1));

  const { body } = await client.get('/runsheets', { date: getDate(1) });

  expect(body.runSheets.map(({ date }) => date)).toEqual([getDate(0), getDate(1)]);
  expect(await client.getRunSheets()).toMatchObject([{ id: task.runSheetId }]);
});

test('answers 304 until the run sheets change', async ({ client, hub, agent }) => {
  const { etag } = (await client.get('/runsheets')).headers;
  const getStatus = async () =>
    (await client.send('GET', '/runsheets', { headers: { 'If-None-Match': etag } })).status;

  expect(await getStatus()).toBe(304);
  await hub.assignTasks(agent, [{}]);
  expect(await getStatus()).toBe(200);
});

test('lists the default reason codes', async ({ client }) => {
  const { body } = await client.get('/reason-codes');

  expect(body.items).toEqual(reasonCodes);
});
