import { text } from 'node:stream/consumers';

import { startHttpServer } from '../../server/src/utils/httpServer.js';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to the parsed JSON body of `request`. */
export async function readJsonBody(request) {
  return JSON.parse(await text(request));
}

/** Ends `response` with `statusCode` and `body` as JSON. */
export function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

/**
 * Serves `handleRequest` on the loopback `port` (0 picks a free one) and resolves to
 * `{ url, close }`. `close` also drops unanswered requests.
 */
export async function startLoopbackServer(handleRequest, port = 0) {
  const server = await startHttpServer(handleRequest, { host: LOOPBACK_HOST, port });

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
