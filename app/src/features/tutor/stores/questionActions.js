import { v4 as createUuid } from 'uuid';

import { getPages, updatePage } from './conversationStore';
import { canStartRequest, runRequest } from './requestStore';
import {
  appendMessage,
  getContextKey,
  getHistory,
  getMessages,
  replaceMessage,
} from '../utils/conversation';
import { isValidQuestion } from '../utils/question';

function createMessage({ contextType, contextId }, fields) {
  const createdAt = new Date().toISOString();
  return { id: createUuid(), contextType, contextId, createdAt, ...fields };
}

/**
 * Adds `question` to the loaded conversation of `context` and requests its reply. `contextFields`
 * are the request's `{ card }` or `{ problem, hintLevel }`.
 */
export async function sendQuestion({ proxyUrl, context, contextFields, question }) {
  const contextKey = getContextKey(context);
  if (!isValidQuestion(question) || !canStartRequest({ proxyUrl, contextKey })) return;

  const message = createMessage(context, {
    role: 'user',
    text: question.trim(),
    status: 'pending',
  });
  updatePage(contextKey, (pages) => appendMessage(pages, message));
  await requestReply({ proxyUrl, contextFields, message });
}

/** Sends the failed `message` again. It keeps its position, and its reply follows it. */
export async function retryQuestion({ proxyUrl, contextFields, message }) {
  if (!canStartRequest({ proxyUrl, contextKey: getContextKey(message) })) return;

  saveReplacements(message, [{ ...message, status: 'pending' }]);
  await requestReply({ proxyUrl, contextFields, message });
}

function requestReply({ proxyUrl, contextFields, message }) {
  const contextKey = getContextKey(message);
  const history = getHistory(getMessages(getPages(contextKey)), message.id);

  function saveReply(text) {
    const reply = createMessage(message, { role: 'assistant', text, status: 'sent' });
    return saveReplacements(message, [{ ...message, status: 'sent' }, reply]);
  }

  return runRequest({
    proxyUrl,
    contextKey,
    path: '/chat',
    body: { question: message.text, history, ...contextFields },
    saveReply,
    onFailure: () => saveReplacements(message, [{ ...message, status: 'failed' }]),
  });
}

function saveReplacements(message, replacements) {
  const contextKey = getContextKey(message);
  return updatePage(contextKey, (pages) => replaceMessage(pages, message.id, replacements));
}
