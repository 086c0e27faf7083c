import { Buffer } from 'node:buffer';
import { once } from 'node:events';

import axios from 'axios';
import express from 'express';
import multer from 'multer';
import { WebSocketServer } from 'ws';

import { createTestDevice } from './createTestDevice';

let server;
let device;
let client;

const waitForEvent = (socket, type) =>
  new Promise((resolve) => socket.addEventListener(type, resolve));

async function openSocket() {
  const socket = device.http.openSocket(device.http.baseUrl.replace('http', 'ws'));
  await waitForEvent(socket, 'open');
  return socket;
}

beforeEach(async () => {
  server = express()
    .post('/echo', express.json(), (request, response) => response.json(request.body))
    .post('/media', multer().single('file'), ({ body, file }, response) =>
      response.json({ id: body.id, type: file.mimetype, base64: file.buffer.toString('base64') }),
    )
    .listen(0, '127.0.0.1');
  new WebSocketServer({ server }).on('connection', (socket) =>
    socket.on('message', (message) => socket.send(`echo ${message}`)),
  );
  await once(server, 'listening');
  device = createTestDevice({ baseUrl: `http://127.0.0.1:${server.address().port}` });
  client = axios.create({ baseURL: device.http.baseUrl, adapter: device.http.adapter });
});

afterEach(() => {
  device.controls.terminate();
  server.close();
  server.closeAllConnections();
});

test('sends JSON to a real server', async () => {
  const response = await client.post('/echo', { awb: 'DS48201734' });

  expect(response.data).toEqual({ awb: 'DS48201734' });
});

test('uploads a stored file as multipart form data', async () => {
  const base64 = Buffer.from([0, 137, 255, 13, 10]).toString('base64');
  await device.files.writeBase64('agent/media.png', base64);
  const form = new FormData();
  form.append('id', 'media-1');
  form.append(
    'file',
    await device.files.getUploadPart('agent/media.png', { name: 'media.png', type: 'image/png' }),
  );

  const response = await client.post('/media', form);

  expect(response.data).toEqual({ id: 'media-1', type: 'image/png', base64 });
});

test('rejects an error status with its response', async () => {
  await expect(client.get('/missing')).rejects.toMatchObject({
    isAxiosError: true,
    response: { status: 404 },
  });
});

test('fails a request without a response while offline', async () => {
  device.controls.setOnline(false);

  await expect(client.post('/echo', {})).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('rejects an intercepted response with an error status', async () => {
  device.controls.interceptRequests(async () => ({ status: 503, data: 'Unavailable' }));

  await expect(client.post('/echo', {})).rejects.toMatchObject({ response: { status: 503 } });
});

test('exchanges text over a real WebSocket', async () => {
  const socket = await openSocket();

  socket.send('token');

  expect((await waitForEvent(socket, 'message')).data).toBe('echo token');
});

test('drops an open socket when the network goes', async () => {
  const socket = await openSocket();

  device.controls.setOnline(false);

  expect((await waitForEvent(socket, 'close')).code).toBe(1006);
});
