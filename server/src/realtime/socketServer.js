import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { WebSocketServer } from 'ws';
import { Connection } from './Connection.js';
import { ConnectionGroups } from './ConnectionGroups.js';
import { createDispatcher } from './dispatcher.js';
import { createProtocol } from './protocol.js';

const CLOSE_TIMEOUT_MS = 1000;
const MAX_MESSAGE_BYTES = 4 * 1024;

export function startSocketServer(services, httpServer, eventBus) {
  const connections = new Set();
  const groups = {
    subscribers: new ConnectionGroups(),
    members: new ConnectionGroups(),
  };
  const protocol = createProtocol(services, groups);
  const dispatcher = createDispatcher(services, groups);
  eventBus.on('event', dispatcher.dispatchEvent);

  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/ws',
    clientTracking: false,
    closeTimeout: CLOSE_TIMEOUT_MS,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  socketServer.on('connection', socket => {
    const connection = new Connection(socket, protocol.handleMessage);
    connections.add(connection);
    // ws closes the socket itself after a protocol error such as an oversized message.
    socket.on('error', error =>
      services.logger.debug({ error }, 'Socket error'),
    );
    socket.on('close', () => {
      connections.delete(connection);
      protocol.handleClose(connection);
    });
  });

  function close() {
    socketServer.close();
    for (const connection of connections) {
      connection.close(SOCKET_CLOSE_CODES.goingAway, 'Server shutdown');
    }
  }

  return { close };
}
