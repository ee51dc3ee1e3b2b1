import { once } from 'node:events';
import { createServer } from 'node:net';

/** Listens on a free loopback port and passes each socket to `handleSocket`. */
export async function startTcpServer(handleSocket) {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    // A peer that is killed or times out resets the connection.
    socket.on('error', () => {});
    handleSocket(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function stop() {
    sockets.forEach(socket => socket.destroy());
    await once(server.close(), 'close');
  }

  return {
    port: server.address().port,
    waitForConnection: () => once(server, 'connection'),
    stop,
  };
}
