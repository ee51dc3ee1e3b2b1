import { once } from 'node:events';
import { createServer } from 'node:http';

// Above the 60 s for which proxies usually keep an idle connection, so that a
// proxy never reuses one that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

export function createHttpServer(app) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  // server.close() ends only the connections that are idle when it is called.
  server.on('request', (request, response) => {
    response.on('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });
  return server;
}

/** Stops listening, then waits for running requests until the shutdown timeout. */
export async function closeHttpServer(server) {
  const timer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timer);
}
