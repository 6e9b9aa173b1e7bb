import { createStore } from 'zustand';

import { recordCardSeen, recordSessionStart, useCardReviewStore } from './cardReviewStore';
import { getSetting } from '../../../shared/stores/settingsStore';
import { recordPracticeDay } from '../../streak';
import { CARDS } from '../services/cardCatalog';
import { buildDeck } from '../utils/deck';

/**
 * Creates the in-memory state of one Refresh session. Its `deck` is fixed, the first `seenCount`
 * cards have been seen, and `status` is active, completed or closed.
 */
export function createSessionStore() {
  const deck = buildDeck(CARDS, useCardReviewStore.getState().data, getSetting('sessionLength'));

  return createStore((set, get) => ({
    deck,
    currentIndex: 0,
    seenCount: 0,
    status: 'active',

    /** Makes the card at `index` current. A card is recorded as seen once per session. */
    showCard(index) {
      const { seenCount } = get();
      if (seenCount === 0) recordSessionStart();

      const newCards = deck.slice(seenCount, index + 1);
      newCards.forEach((card) => recordCardSeen(card.id));
      set({ currentIndex: index, seenCount: seenCount + newCards.length });
    },

    completeSession() {
      recordPracticeDay();
      set({ status: 'completed' });
    },

    closeSession() {
      set({ status: 'closed' });
    },
  }));
}
