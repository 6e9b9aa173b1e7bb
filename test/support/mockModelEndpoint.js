import { EventEmitter, once } from 'node:events';

import { readJsonBody, sendJson, startLoopbackServer } from './loopbackServer.js';

/** Ends `response` with a chat completion whose only choice has `content`. */
export function sendCompletion(response, content, { finishReason = 'stop', refusal = null } = {}) {
  sendJson(response, 200, {
    id: 'chatcmpl-mock',
    object: 'chat.completion',
    created: 0,
    model: 'mock-model',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } },
    ],
  });
}

/**
 * Starts an OpenAI-compatible endpoint on loopback. `environment` holds the proxy settings that
 * select it, and `requests` records each `{ path, headers, body }`. A request stays unanswered
 * unless `setResponder` or `setReplies` was called.
 */
export async function startMockModelEndpoint() {
  const requests = [];
  const events = new EventEmitter();
  let currentResponder = () => {};

  const { url, close } = await startLoopbackServer(async (request, response) => {
    const body = await readJsonBody(request);
    requests.push({ path: request.url, headers: request.headers, body });
    events.emit('request', response);
    currentResponder(response);
  });

  return {
    environment: {
      MODEL_BASE_URL: `${url}/v1`,
      MODEL_NAME: 'mock-model',
      MODEL_API_KEY: 'mock-api-key',
    },
    requests,
    close,

    /** Passes the `http.ServerResponse` of each later request to `responder`. */
    setResponder(responder) {
      currentResponder = responder;
    },

    /** Answers the next requests with one completion each, in the order of `contents`. */
    setReplies(...contents) {
      currentResponder = (response) => sendCompletion(response, contents.shift());
    },

    /** Resolves to the `http.ServerResponse` of the next request. */
    async waitForRequest() {
      const [response] = await once(events, 'request');
      return response;
    },
  };
}
