import axios from 'axios';

/**
 * Puts the simulated radio between the app and a real transport: while `isOnline` is false,
 * requests fail without a response and sockets close.
 */
export function createHttpStandIn({ store, baseUrl, sendRequest, createSocket, dropSocket }) {
  const sockets = new Set();
  let interceptor = null;

  function assertOnline(config) {
    if (!store.getState().isOnline) {
      throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, config);
    }
  }

  async function send(config) {
    assertOnline(config);
    try {
      return await sendRequest(config);
    } finally {
      // A connection that ends during the request loses the response, after the server's commit.
      assertOnline(config);
    }
  }

  function closeSockets() {
    sockets.forEach(dropSocket);
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (previous.isOnline && !state.isOnline) closeSockets();
  });

  return {
    http: {
      baseUrl,
      async adapter(config) {
        if (!interceptor) return send(config);
        const response = await interceptor(config, (request = config) => send(request));
        return settleResponse({ headers: {}, config, ...response });
      },
      openSocket(url) {
        const socket = createSocket(url);
        sockets.add(socket);
        socket.addEventListener('close', () => sockets.delete(socket));
        if (!store.getState().isOnline) dropSocket(socket);
        return socket;
      },
    },
    controls: {
      /** `handler(config, send)` returns the response, such as `{status, data}`. `null` resets. */
      interceptRequests(handler) {
        interceptor = handler;
      },
    },
    dispose() {
      unsubscribe();
      closeSockets();
    },
  };
}

/** Applies `validateStatus`, which is the adapter's job in axios, to an intercepted response. */
function settleResponse(response) {
  const { status, config } = response;
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const message = `Request failed with status code ${status}`;
  throw new axios.AxiosError(message, axios.AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
