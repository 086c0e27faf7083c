const { once } = require('node:events');
const { createServer } = require('node:http');
const cors = require('cors');
const express = require('express');
const { createAuth } = require('./auth');
const { createCaptureRoutes } = require('./captureRoutes');
const { ApiError, handleError } = require('./errors');
const { createEventServer } = require('./events');
const { createFaultInjector } = require('./faults');
const { loadHub } = require('./loadHub');
const { createRunSheetRoutes } = require('./runSheetRoutes');
const { Store } = require('./store');
const { createSupervisorActions } = require('./supervisorActions');

const LOOPBACK_HOST = '127.0.0.1';

function requireAgent({ user }, response, next) {
  if (user.role !== 'agent') throw new ApiError(403, 'FORBIDDEN', `role=${user.role} is not agent`);
  next();
}

/** Exposes each control as POST /__fake/<name>, with its argument list as the JSON body. */
function createControlRoutes(controls) {
  const router = express.Router();
  for (const [name, control] of Object.entries(controls)) {
    router.post(`/${name}`, ({ body = [] }, response) => {
      response.json(control(...[body].flat()) ?? null);
    });
  }
  return router;
}

/**
 * Starts an in-memory implementation of the agent routes.
 * `hub` has the shape of dev/demo/hub.json; `now` returns the server's time in epoch milliseconds.
 */
async function startFakeServer({
  port = 0,
  host = LOOPBACK_HOST,
  hub = require('../demo/hub.json'),
  now = Date.now,
} = {}) {
  const store = new Store(hub.hub, now);
  loadHub(store, hub);

  const app = express();
  const httpServer = createServer(app);
  const auth = createAuth(store);
  const events = createEventServer(httpServer, auth);
  const { injectFault, ...faultControls } = createFaultInjector();
  const controls = { ...faultControls, ...createSupervisorActions({ store, auth, events }) };

  app.use(cors({ exposedHeaders: ['ETag'] }), express.json({ limit: '1mb' }));
  app.use('/__fake', createControlRoutes(controls));
  app.use(injectFault);
  app.get('/health', (request, response) => response.json({ status: 'ok' }));
  app.use('/auth', auth.router);
  app.use(auth.requireUser, requireAgent, createRunSheetRoutes(store), createCaptureRoutes(store));
  app.use(handleError);

  await once(httpServer.listen(port, host), 'listening');

  async function close() {
    events.close();
    const closed = once(httpServer.close(), 'close');
    httpServer.closeAllConnections();
    await closed;
  }

  const baseUrl = `http://${LOOPBACK_HOST}:${httpServer.address().port}`;
  return { baseUrl, close, state: store, ...controls };
}

module.exports = { startFakeServer };
