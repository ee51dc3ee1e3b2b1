import { connect } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { startTcpServer } from './tcpServer.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy to `databaseUrl`. Clients connect to the returned `url`. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const databaseAddress = {
    host: url.hostname,
    port: url.port || DEFAULT_POSTGRES_PORT,
  };
  const sockets = new Set();
  const forwardedSockets = new Set();
  let mode = 'forward';

  function createFilter(socket) {
    return new Transform({
      transform: (chunk, encoding, callback) =>
        callback(null, forwardedSockets.has(socket) ? chunk : undefined),
    });
  }

  const server = await startTcpServer(socket => {
    if (mode === 'refuse') {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    if (mode === 'forward') {
      forwardedSockets.add(socket);
    }
    pipeline(
      socket,
      createFilter(socket),
      connect(databaseAddress),
      createFilter(socket),
      socket,
      () => {},
    );
  });
  url.host = `127.0.0.1:${server.port}`;

  return {
    ...server,
    url: url.href,
    /** Drops every connection and resets each new one. */
    refuseConnections() {
      mode = 'refuse';
      sockets.forEach(socket => socket.destroy());
    },
    /** Discards all data without closing. Affected connections never recover. */
    discardTraffic() {
      mode = 'discard';
      forwardedSockets.clear();
    },
    acceptConnections() {
      mode = 'forward';
    },
  };
}
