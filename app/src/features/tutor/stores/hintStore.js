import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { useShallow } from 'zustand/react/shallow';

import { canStartRequest, runRequest, useRequestStore } from './requestStore';
import { createPersistedStore } from '../../../shared/stores/createPersistedStore';
import { getContextKey } from '../utils/conversation';
import { getNextHintLevel, MAX_HINT_LEVEL } from '../utils/hintLevels';
import { buildProblemField } from '../utils/requestFields';

const HINT_PATH = '/hint';

const useHintStore = createPersistedStore({
  key: 'hints',
  schema: z.array(
    z.object({
      id: z.string(),
      problemId: z.string(),
      level: z.number().int().min(1).max(MAX_HINT_LEVEL),
      text: z.string(),
      createdAt: z.string().datetime(),
    }),
  ),
  defaultData: [],
});

export const { loadData: loadHints, resetData: resetHints } = useHintStore.getState();

function selectHints(state, problemId) {
  return state.data.filter((hint) => hint.problemId === problemId);
}

/** Returns the context key that the hints and the chat of `problemId` share. */
export function getProblemContextKey(problemId) {
  return getContextKey({ contextType: 'problem', contextId: problemId });
}

/** Returns the hints received for `problemId`. */
export function useHints(problemId) {
  return useHintStore(useShallow((state) => selectHints(state, problemId)));
}

export function useIsHintPending(problemId) {
  const contextKey = getProblemContextKey(problemId);
  return useRequestStore((requests) => requests[contextKey]?.path === HINT_PATH);
}

/** Requests the next hint level of `problem` with its `filled` tokens, then calls `onReceive`. */
export async function requestNextHint({ proxyUrl, problem, filled, onReceive }) {
  const problemId = problem.id;
  const contextKey = getProblemContextKey(problemId);
  const level = getNextHintLevel(selectHints(useHintStore.getState(), problemId));
  if (level === null || !canStartRequest({ proxyUrl, contextKey })) return;

  function saveReply(text) {
    const hint = { id: createUuid(), problemId, level, text, createdAt: new Date().toISOString() };
    onReceive();
    return useHintStore.getState().updateData((hints) => [...hints, hint]);
  }

  const body = { level, problem: buildProblemField(problem, filled) };
  await runRequest({ proxyUrl, contextKey, path: HINT_PATH, body, saveReply });
}
