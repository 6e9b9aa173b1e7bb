import { once } from 'node:events';
import { createServer } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Resolves to an `http.Server` that serves `handleRequest` on `port` and the optional `host`. */
export async function startHttpServer(handleRequest, { host, port }) {
  const server = createServer(handleRequest).listen({ host, port });
  await once(server, 'listening');
  return server;
}

/** Stops `server` from accepting connections, and closes each open one after its response. */
export function closeServerGracefully(server) {
  server.close();
  // close() leaves a keep-alive connection open if it has a request in flight at that moment.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
}
