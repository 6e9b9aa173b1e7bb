import { OpenAI } from 'openai';

import { parseCompletion } from './completionParser.js';
import { MAX_COMPLETION_TOKENS } from '../config/limits.js';
import { buildChatMessages, buildHintMessages } from '../prompts/messageBuilders.js';
import { ProxyError } from '../utils/ProxyError.js';

// The endpoint's own message may quote the prompt or the API key, so it is not passed on.
function throwModelError(error) {
  const reason = error.status ? `HTTP status ${error.status}` : error.constructor.name;
  throw new ProxyError('model_unavailable', `Model request failed with ${reason}`);
}

/** Returns the tutor model that prompts `modelName` at the OpenAI-compatible `baseUrl`. */
export function createRemoteTutorModel({ baseUrl, modelName, apiKey }) {
  // The SDK's retry delay ignores the abort signal, and its debug log prints request bodies.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });

  async function requestReply(messages, signal) {
    const body = { model: modelName, messages, max_completion_tokens: MAX_COMPLETION_TOKENS };
    const completion = await client.chat.completions
      .create(body, { signal })
      .catch(throwModelError);
    return parseCompletion(completion);
  }

  return {
    generateHint: (request, options) =>
      requestReply(buildHintMessages(request, options), options.signal),
    generateChatReply: (request, options) =>
      requestReply(buildChatMessages(request, options), options.signal),
  };
}
