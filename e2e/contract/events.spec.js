import { once } from 'node:events';
import { WebSocket } from 'ws';
import { expect, test as baseTest } from './fixtures';

const UNAUTHORIZED_CLOSE_CODE = 4401;

const test = baseTest.extend({
  socket: async ({ hub }, use) => {
    const socket = new WebSocket(`${hub.apiUrl}/events`);
    await once(socket, 'open');
    await use(socket);
    socket.terminate();
  },
});

async function receiveEvent(socket) {
  const [message] = await once(socket, 'message');
  return JSON.parse(message);
}

function authenticate(socket, token) {
  socket.send(JSON.stringify({ token }));
  return receiveEvent(socket);
}

test('announces an assignment after READY', async ({ client, hub, agent, socket }) => {
  expect(await authenticate(socket, client.token)).toEqual({ type: 'READY' });

  const [event] = await Promise.all([receiveEvent(socket), hub.assignTasks(agent, [{}])]);

  expect(event).toMatchObject({ type: 'RUN_SHEETS_CHANGED', agentId: agent.id });
});

test('closes the socket for an invalid token', async ({ socket }) => {
  socket.send(JSON.stringify({ token: 'invalid' }));

  const [closeCode] = await once(socket, 'close');

  expect(closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('closes the socket of a deactivated account', async ({ client, hub, agent, socket }) => {
  await authenticate(socket, client.token);

  const [[closeCode]] = await Promise.all([once(socket, 'close'), hub.setUserActive(agent, false)]);

  expect(closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});
