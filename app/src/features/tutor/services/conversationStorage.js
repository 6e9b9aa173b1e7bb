import { z } from 'zod/v3';

import {
  listRecordGroupKeys,
  loadRecordGroup,
  removeRecordGroups,
  saveRecordGroup,
} from '../../../shared/services/storage';
import { failPendingMessages } from '../utils/conversation';

// A conversation is stored in pages, under "chat:<contextKey>:<pageIndex>". Android cannot read a
// value above about 2 MB, and pages keep opening and sending independent of the total length.
const KEY_PREFIX = 'chat:';

const pageSchema = z.array(
  z.object({
    id: z.string(),
    contextType: z.enum(['card', 'problem']),
    contextId: z.string(),
    role: z.enum(['user', 'assistant']),
    text: z.string().min(1),
    createdAt: z.string().datetime(),
    status: z.enum(['sent', 'pending', 'failed']),
  }),
);

function getPageKeyPrefix(contextKey) {
  return `${KEY_PREFIX}${contextKey}:`;
}

/** Resolves to the indexes of the stored pages of `contextKey`, in ascending order. */
export async function listPageIndexes(contextKey) {
  const keyPrefix = getPageKeyPrefix(contextKey);
  const keys = await listRecordGroupKeys(keyPrefix);

  // The backup of a damaged page has the same prefix and a suffix that is not a number.
  return keys
    .map((key) => Number(key.slice(keyPrefix.length)))
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
}

/** Resolves to the page `{ index, messages }`. A stored pending message has lost its request. */
export async function loadPage(contextKey, index) {
  const key = getPageKeyPrefix(contextKey) + index;
  const messages = await loadRecordGroup({ key, schema: pageSchema, defaultData: [] });
  return { index, messages: failPendingMessages(messages) };
}

export function savePage(contextKey, { index, messages }) {
  return saveRecordGroup(getPageKeyPrefix(contextKey) + index, messages);
}

export function removeAllPages() {
  return removeRecordGroups(KEY_PREFIX);
}
