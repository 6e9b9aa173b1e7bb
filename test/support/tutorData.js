const CREATED_AT = '2027-01-10T09:00:00.000Z';
const PAGE_SIZE = 50;

/** Returns a `wallet` record that has spent the free hints of the Jest clock's first day. */
export function createWallet(overrides) {
  return {
    hintBalance: 0,
    freeHintCount: 0,
    dailyGrantDate: '2027-01-11',
    adRewardsToday: 0,
    ...overrides,
  };
}

/** Returns the `hints` record group with the first `levelCount` levels of `problemId`. */
export function createHints(problemId, levelCount) {
  return Array.from({ length: levelCount }, (_, index) => ({
    id: `hint-${index + 1}`,
    problemId,
    level: index + 1,
    text: `Stored hint ${index + 1}`,
    createdAt: CREATED_AT,
  }));
}

/** Returns the texts "Message 1" to "Message <messageCount>". */
export function createMessageTexts(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);
}

/** Returns the `storedData` of a conversation whose `texts` alternate between learner and tutor. */
export function createStoredConversation({ contextType, contextId }, texts) {
  const storedData = {};

  texts.forEach((text, index) => {
    const key = `chat:${contextType}:${contextId}:${Math.floor(index / PAGE_SIZE)}`;
    storedData[key] ??= [];
    storedData[key].push({
      id: `message-${index + 1}`,
      contextType,
      contextId,
      role: index % 2 === 0 ? 'user' : 'assistant',
      text,
      createdAt: CREATED_AT,
      status: 'sent',
    });
  });
  return storedData;
}

export const TWO_SUM_CONTEXT = { contextType: 'problem', contextId: 'two-sum' };
