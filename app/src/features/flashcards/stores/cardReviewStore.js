import { z } from 'zod/v3';

import { createPersistedStore } from '../../../shared/stores/createPersistedStore';
import { CARDS } from '../services/cardCatalog';
import { createReview, decrementDueCounts, markSeen, toggleTricky } from '../utils/cardReview';
import { countCardGroups } from '../utils/deck';

const reviewSchema = z.object({
  cardId: z.string(),
  tricky: z.boolean(),
  // Set from the moment a card is flagged until a session next shows it.
  flaggedAt: z.string().datetime().nullable(),
  lastSeenAt: z.string().datetime().nullable(),
  seenCount: z.number().int().nonnegative(),
  dueAfterSessions: z.number().int().nonnegative(),
});

export const useCardReviewStore = createPersistedStore({
  key: 'cardReviews',
  schema: z.record(reviewSchema),
  defaultData: {},
});

export const { loadData: loadCardReviews, resetData: resetCardReviews } =
  useCardReviewStore.getState();

function updateReview(cardId, getNextReview) {
  useCardReviewStore.getState().updateData((reviewById) => ({
    ...reviewById,
    [cardId]: getNextReview(reviewById[cardId] ?? createReview(cardId), new Date()),
  }));
}

export function recordSessionStart() {
  useCardReviewStore.getState().updateData(decrementDueCounts);
}

export function recordCardSeen(cardId) {
  updateReview(cardId, markSeen);
}

export function toggleCardTricky(cardId) {
  updateReview(cardId, toggleTricky);
}

/** Returns the number of tricky cards that are due in the next session. */
export function useDueTrickyCount() {
  return useCardReviewStore((state) => countCardGroups(CARDS, state.data).trickyCount);
}

export function useIsCardTricky(cardId) {
  return useCardReviewStore((state) => state.data[cardId]?.tricky ?? false);
}
