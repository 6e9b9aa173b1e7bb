import { create } from 'zustand';

import {
  listPageIndexes,
  loadPage,
  removeAllPages,
  savePage,
} from '../services/conversationStorage';
import { mergePage } from '../utils/conversation';

// The last page can hold one message, which fills neither the screen nor a request's history.
const INITIAL_PAGE_COUNT = 2;
const NO_PAGES = [];

/** Maps a context key to the loaded pages of its conversation, oldest first. */
const useConversationStore = create(() => ({}));

export function getPages(contextKey) {
  return useConversationStore.getState()[contextKey];
}

export function usePages(contextKey) {
  return useConversationStore((conversations) => conversations[contextKey] ?? NO_PAGES);
}

function setPages(contextKey, pages) {
  useConversationStore.setState({ [contextKey]: pages });
}

/** Reads the latest pages of `contextKey`, unless they are loaded. Rejects when a read throws. */
export async function loadLatestPages(contextKey) {
  if (getPages(contextKey)) return;

  const pageIndexes = await listPageIndexes(contextKey);
  const pages = await Promise.all(
    pageIndexes.slice(-INITIAL_PAGE_COUNT).map((index) => loadPage(contextKey, index)),
  );
  // A concurrent load may have finished first, and its pages may have changed since.
  if (!getPages(contextKey)) setPages(contextKey, pages);
}

function getFirstPageIndex(contextKey) {
  return getPages(contextKey)?.[0]?.index ?? 0;
}

/** Reads the page before the loaded ones, if there is one. Rejects when the read throws. */
export async function loadPreviousPage(contextKey) {
  const firstPageIndex = getFirstPageIndex(contextKey);
  if (firstPageIndex === 0) return;

  const page = await loadPage(contextKey, firstPageIndex - 1);
  if (getFirstPageIndex(contextKey) === firstPageIndex) {
    setPages(contextKey, mergePage(getPages(contextKey), page));
  }
}

/** Stores the page that `getChangedPage(pages)` returns. Resolves to whether the write succeeded. */
export function updatePage(contextKey, getChangedPage) {
  const pages = getPages(contextKey);
  if (!pages) throw new Error(`Conversation "${contextKey}" was updated before it was loaded`);

  const page = getChangedPage(pages);
  setPages(contextKey, mergePage(pages, page));
  return savePage(contextKey, page);
}

/** Removes every conversation, loaded or not. Resolves to whether the removal succeeded. */
export async function resetConversations() {
  const isRemoved = await removeAllPages();
  useConversationStore.setState({}, true);
  return isRemoved;
}
