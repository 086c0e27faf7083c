// Under Jest the package root resolves to the browser build, which has no HTTP adapter.
import nodeAxios from 'axios/dist/node/axios.cjs';
import WebSocket from 'ws';

const sendWithNode = nodeAxios.getAdapter('http');

export const nodeTransport = {
  sendRequest: (config) => sendWithNode({ ...config, proxy: false }),
  createSocket(url) {
    const socket = new WebSocket(url);
    // A phone's socket ignores an error without a listener; an EventEmitter would throw it.
    socket.on('error', () => {});
    return socket;
  },
  dropSocket: (socket) => socket.terminate(),
};
