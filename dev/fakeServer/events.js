const { WebSocketServer } = require('ws');

const UNAUTHORIZED_CLOSE_CODE = 4401;

function createEventServer(httpServer, auth) {
  const socketServer = new WebSocketServer({ server: httpServer, path: '/events' });

  socketServer.on('connection', (socket) => {
    socket.once('message', (message) => {
      socket.userId = auth.findUserByToken(JSON.parse(message).token)?.id;
      if (socket.userId) socket.send(JSON.stringify({ type: 'READY' }));
      else socket.close(UNAUTHORIZED_CLOSE_CODE);
    });
  });

  const getSockets = (userId) =>
    [...socketServer.clients].filter((socket) => socket.userId === userId);

  return {
    publishRunSheetChange({ id, agentId }) {
      const event = JSON.stringify({ type: 'RUN_SHEETS_CHANGED', agentId, runSheetId: id });
      getSockets(agentId).forEach((socket) => socket.send(event));
    },
    disconnectUser(userId) {
      getSockets(userId).forEach((socket) => socket.close(UNAUTHORIZED_CLOSE_CODE));
    },
    close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      socketServer.close();
    },
  };
}

module.exports = { createEventServer };
