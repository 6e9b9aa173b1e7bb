import { readJsonBody, sendJson, startLoopbackServer } from './loopbackServer.js';

/** The canned hint text, keyed by hint level. */
export const STUB_HINT_TEXTS = {
  1: 'What would you need to remember as you go?',
  2: 'Saving earlier results avoids repeated work. Which result is worth saving?',
  3: 'Visit each item, compare it with what you saved, then save it too.',
  4: 'Here is the solution, one blank at a time.',
};

export const STUB_CHAT_TEXT = 'Try it on the smallest example first. What do you notice?';

const MODE_HANDLERS = {
  ok(response, { path, body }) {
    const text = path === '/hint' ? STUB_HINT_TEXTS[body.level] : STUB_CHAT_TEXT;
    sendJson(response, 200, { text });
  },
  hang() {},
  refuse(response) {
    sendJson(response, 422, { error: { code: 'refused', message: 'Stub mode is "refuse"' } });
  },
};

/**
 * Starts a stand-in for the AI proxy on a free loopback port, in mode `ok`. Resolves to
 * `{ url, setMode, requests, close }`, where `requests` records each `{ path, body }`.
 */
export async function startStubProxy() {
  const requests = [];
  let currentMode = 'ok';

  function setMode(mode) {
    if (!Object.hasOwn(MODE_HANDLERS, mode)) {
      throw new Error(`mode must be "ok", "hang" or "refuse", received "${mode}"`);
    }
    currentMode = mode;
  }

  async function handleRequest(request, response) {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');

    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (request.method === 'POST' && ['/hint', '/chat'].includes(request.url)) {
      const recordedRequest = { path: request.url, body: await readJsonBody(request) };
      requests.push(recordedRequest);
      MODE_HANDLERS[currentMode](response, recordedRequest);
    } else {
      response.writeHead(404).end();
    }
  }

  return { ...(await startLoopbackServer(handleRequest)), setMode, requests };
}
