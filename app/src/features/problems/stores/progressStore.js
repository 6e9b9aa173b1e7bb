import { z } from 'zod/v3';

import { createPersistedStore } from '../../../shared/stores/createPersistedStore';
import { getToday } from '../../../shared/utils/localDate';
import { createProgress, reconcilePool, startDueReview } from '../utils/progress';
import { progressSchema } from '../utils/progressSchema';
import { isReviewInProgress } from '../utils/round';
import { shuffleTokens } from '../utils/tokenPool';

export const useProgressStore = createPersistedStore({
  key: 'progress',
  schema: z.record(progressSchema),
  defaultData: {},
});

export const useLastOpenProblemStore = createPersistedStore({
  key: 'lastOpenProblem',
  schema: z.object({ problemId: z.string().nullable() }),
  defaultData: { problemId: null },
});

const STORES = [useProgressStore, useLastOpenProblemStore];

export function loadProblemProgress() {
  return Promise.all(STORES.map((store) => store.getState().loadData()));
}

/** Clears all progress, stars and review dates. Resolves to whether every write succeeded. */
export async function resetProgress() {
  const writeResults = await Promise.all(STORES.map((store) => store.getState().resetData()));
  return writeResults.every(Boolean);
}

export function getProgress(problemId) {
  return useProgressStore.getState().data[problemId] ?? createProgress(problemId);
}

export function useIsReviewInProgress(problemId) {
  return useProgressStore((state) => isReviewInProgress(state.data[problemId]?.round));
}

/** Stores `getNextProgress(progress)` as the record of `problemId`. */
export function updateProgress(problemId, getNextProgress) {
  const nextProgress = getNextProgress(getProgress(problemId));
  useProgressStore.getState().updateData((progressById) => {
    if (nextProgress === progressById[problemId]) return progressById;
    return { ...progressById, [problemId]: nextProgress };
  });
}

/**
 * Returns the record with which `problem` opens, without storing it. The pool is shuffled on the
 * first visit, and again when `mode` is "review" and a review is due.
 */
export function prepareProgress(problem, mode) {
  const poolOrder = shuffleTokens(problem.poolTokens, Math.random);
  const progress = reconcilePool(getProgress(problem.id), poolOrder);
  if (mode !== 'review') return progress;
  return startDueReview(progress, poolOrder, getToday());
}

/** Stores the result of `prepareProgress`, and its problem as the last open one. */
export function recordProblemOpen(progress) {
  const { problemId } = progress;
  updateProgress(problemId, () => progress);
  // A review must not displace the problem that "Continue" opens.
  if (progress.round.kind === 'review') return;
  useLastOpenProblemStore.getState().updateData(() => ({ problemId }));
}
