import { useCallback, useMemo } from 'react';

import { useLoadStatus } from '../../../shared/hooks/useLoadStatus';
import { loadLatestPages, usePages } from '../stores/conversationStore';
import { getMessages } from '../utils/conversation';

/** Loads the conversation of `contextKey`, and returns `{ messages, loadStatus, retryLoad }`. */
export function useConversation(contextKey) {
  const load = useCallback(() => loadLatestPages(contextKey), [contextKey]);
  const { status, retry } = useLoadStatus(load);
  const pages = usePages(contextKey);
  const messages = useMemo(() => getMessages(pages), [pages]);

  return { messages, loadStatus: status, retryLoad: retry };
}
