const MAX_HISTORY_LENGTH = 6;
const PAGE_SIZE = 50;

/** Returns the key of the card or problem that a conversation or a request is about. */
export function getContextKey({ contextType, contextId }) {
  return `${contextType}:${contextId}`;
}

/** Returns the last delivered `messages` before the one with `messageId`, as `{ role, text }`. */
export function getHistory(messages, messageId) {
  const messageIndex = messages.findIndex(({ id }) => id === messageId);

  return messages
    .slice(0, messageIndex)
    .filter(({ status }) => status === 'sent')
    .slice(-MAX_HISTORY_LENGTH)
    .map(({ role, text }) => ({ role, text }));
}

export function failPendingMessages(messages) {
  return messages.map((message) =>
    message.status === 'pending' ? { ...message, status: 'failed' } : message,
  );
}

export function getMessages(pages) {
  return pages.flatMap((page) => page.messages);
}

/** Returns the page that ends with `message`: the last of `pages`, or a new one if that is full. */
export function appendMessage(pages, message) {
  const { index, messages } = pages.at(-1) ?? { index: 0, messages: [] };
  if (messages.length >= PAGE_SIZE) return { index: index + 1, messages: [message] };
  return { index, messages: [...messages, message] };
}

/** Returns the element of `pages` that holds `messageId`, with `replacements` in that position. */
export function replaceMessage(pages, messageId, replacements) {
  const page = pages.find(({ messages }) => messages.some(({ id }) => id === messageId));
  const messages = page.messages.flatMap((message) =>
    message.id === messageId ? replacements : message,
  );
  return { ...page, messages };
}

/** Returns `pages` with `page` added or replaced, in order of index. */
export function mergePage(pages, page) {
  const otherPages = pages.filter(({ index }) => index !== page.index);
  return [...otherPages, page].sort((first, second) => first.index - second.index);
}
