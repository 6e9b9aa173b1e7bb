import AsyncStorage from '@react-native-async-storage/async-storage';

import { getStorageEntries } from '../../../../../../test/support/storedData';
import {
  createMessageTexts,
  createStoredConversation,
  TWO_SUM_CONTEXT,
} from '../../../../../../test/support/tutorData';
import { appendMessage, getMessages } from '../../utils/conversation';
import {
  getPages,
  loadLatestPages,
  loadPreviousPage,
  resetConversations,
  updatePage,
} from '../conversationStore';

const CONTEXT_KEY = 'problem:two-sum';

function storeMessages(messageCount, context = TWO_SUM_CONTEXT) {
  const storedData = createStoredConversation(context, createMessageTexts(messageCount));
  return AsyncStorage.multiSet(getStorageEntries(storedData));
}

function getLoadedTexts() {
  return getMessages(getPages(CONTEXT_KEY)).map(({ text }) => text);
}

it('opens 10,000 messages by reading only the last two pages', async () => {
  await storeMessages(10_000);

  await loadLatestPages(CONTEXT_KEY);

  expect(AsyncStorage.getItem).toHaveBeenCalledTimes(2);
  expect(getLoadedTexts().at(-1)).toBe('Message 10000');
});

it('loads each earlier page once, back to the first message', async () => {
  await storeMessages(160);
  await loadLatestPages(CONTEXT_KEY);

  await Promise.all([loadPreviousPage(CONTEXT_KEY), loadPreviousPage(CONTEXT_KEY)]);
  await loadPreviousPage(CONTEXT_KEY);
  await loadPreviousPage(CONTEXT_KEY);

  expect(getLoadedTexts()).toEqual(createMessageTexts(160));
});

it('writes only a new page when the last page is full', async () => {
  await storeMessages(100);
  await loadLatestPages(CONTEXT_KEY);

  await updatePage(CONTEXT_KEY, (pages) => appendMessage(pages, { text: 'Message 101' }));

  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['chat:problem:two-sum:2']);
  expect(getLoadedTexts()).toEqual(createMessageTexts(101));
});

it('does not read a conversation whose id extends this one', async () => {
  await storeMessages(2, { contextType: 'problem', contextId: 'two-sum-iv-input-is-a-bst' });

  await loadLatestPages(CONTEXT_KEY);

  expect(getLoadedTexts()).toEqual([]);
});

it('does not count the backup of a damaged page as a page', async () => {
  await storeMessages(52);
  await AsyncStorage.setItem('chat:problem:two-sum:1:backup:1799658000000', '{');

  await loadLatestPages(CONTEXT_KEY);

  expect(getLoadedTexts()).toEqual(createMessageTexts(52));
});

it('removes loaded and unloaded conversations on reset', async () => {
  await storeMessages(160);
  await storeMessages(2, { contextType: 'card', contextId: 'component-vs-bean' });
  await loadLatestPages(CONTEXT_KEY);

  await resetConversations();
  await loadLatestPages(CONTEXT_KEY);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(getLoadedTexts()).toEqual([]);
});
