import { resetConversations } from './conversationStore';
import { resetDrafts } from './draftStore';
import { resetHints } from './hintStore';
import { cancelRequests } from './requestStore';

/** Cancels requests and removes all hints and chats. Resolves to whether every write succeeded. */
export async function resetTutor() {
  cancelRequests();
  resetDrafts();
  const writeResults = await Promise.all([resetHints(), resetConversations()]);
  return writeResults.every(Boolean);
}
