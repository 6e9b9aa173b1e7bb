export const FEED_ROUTE = '/refresh/feed';

export function getTopicRoute(topic) {
  return `/refresh/topic/${encodeURIComponent(topic)}`;
}

export function getCardRoute(cardId) {
  return `/card/${cardId}`;
}

export function getCardChatRoute(cardId) {
  return `/card/${cardId}/chat`;
}
