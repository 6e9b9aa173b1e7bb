import * as fc from 'fast-check';

import { CARDS } from '../../services/cardCatalog';
import { createReview, decrementDueCounts, markSeen, toggleTricky } from '../cardReview';
import { buildDeck } from '../deck';

const MONDAY = '2027-01-04T09:00:00.000Z';
const TUESDAY = '2027-01-05T09:00:00.000Z';

// The letter of an id is its topic.
function getDeckIds(cardIds, reviewFieldsById) {
  const cards = cardIds.map((id) => ({ id, topic: id[0] }));
  const reviewById = Object.fromEntries(
    Object.entries(reviewFieldsById).map(([id, fields]) => [
      id,
      { ...createReview(id), ...fields },
    ]),
  );
  return buildDeck(cards, reviewById, 20).map((card) => card.id);
}

describe('buildDeck', () => {
  it('orders tricky cards, then unseen cards, then seen cards', () => {
    const reviews = { a1: { lastSeenAt: MONDAY }, a3: { tricky: true, lastSeenAt: TUESDAY } };

    expect(getDeckIds(['a1', 'a2', 'a3'], reviews)).toEqual(['a3', 'a2', 'a1']);
  });

  it('puts newly flagged cards first, the latest flag before the others', () => {
    const reviews = {
      a1: { tricky: true, lastSeenAt: MONDAY },
      a2: { tricky: true, flaggedAt: MONDAY },
      a3: { tricky: true, flaggedAt: TUESDAY, lastSeenAt: TUESDAY },
    };

    expect(getDeckIds(['a1', 'a2', 'a3'], reviews)).toEqual(['a3', 'a2', 'a1']);
  });

  it.each([true, false])('orders cards whose tricky is %s by oldest lastSeenAt', (tricky) => {
    const reviews = { a1: { tricky, lastSeenAt: TUESDAY }, a2: { tricky, lastSeenAt: MONDAY } };

    expect(getDeckIds(['a1', 'a2'], reviews)).toEqual(['a2', 'a1']);
  });

  it('interleaves unseen cards across topics', () => {
    expect(getDeckIds(['a1', 'a2', 'a3', 'b1', 'b2'], {})).toEqual(['a1', 'b1', 'a2', 'b2', 'a3']);
  });

  it('treats a card that was only flagged and unflagged as unseen', () => {
    const reviews = { a1: { lastSeenAt: MONDAY }, a2: {} };

    expect(getDeckIds(['a1', 'a2', 'a3'], reviews)).toEqual(['a2', 'a3', 'a1']);
  });

  it('ignores the review of a card that an update removed', () => {
    expect(getDeckIds(['a1'], { a2: { tricky: true } })).toEqual(['a1']);
  });
});

describe('over many sessions', () => {
  const PARAMETERS = { seed: 20270111, numRuns: 20 };

  // 45 sessions of the shortest length hold more cards than the catalog.
  function createSessionsArbitrary(togglesArbitrary) {
    const session = fc.record({ length: fc.constantFrom(5, 10, 20), toggles: togglesArbitrary });
    return fc.array(session, { minLength: 45, maxLength: 50 });
  }

  const flaggingSessions = createSessionsArbitrary(
    fc.array(fc.constantFrom(...CARDS.map((card) => card.id)), { maxLength: 2 }),
  );

  // Runs each session, then toggles the flag of each card id in its `toggles`.
  function runSessions(sessions) {
    let reviewById = {};
    let timestamp = Date.parse(MONDAY);

    function updateReview(cardId, getNextReview) {
      timestamp += 1000;
      const review = reviewById[cardId] ?? createReview(cardId);
      reviewById[cardId] = getNextReview(review, new Date(timestamp));
    }

    return sessions.map(({ length, toggles }) => {
      const trickyIds = Object.keys(reviewById).filter((id) => reviewById[id].tricky);
      const deckIds = buildDeck(CARDS, reviewById, length).map((card) => card.id);
      reviewById = decrementDueCounts(reviewById);
      deckIds.forEach((id) => updateReview(id, markSeen));
      toggles.forEach((id) => updateReview(id, toggleTricky));
      return { length, trickyIds, deckIds };
    });
  }

  function assertEverySession(assertSession) {
    fc.assert(
      fc.property(flaggingSessions, (sessions) => runSessions(sessions).forEach(assertSession)),
      PARAMETERS,
    );
  }

  it('gives each deck the chosen length', () => {
    assertEverySession(({ deckIds, length }) => expect(deckIds).toHaveLength(length));
  });

  it('never repeats a card within a deck', () => {
    assertEverySession(({ deckIds }) => expect(new Set(deckIds).size).toBe(deckIds.length));
  });

  it('leads each deck with the due tricky cards', () => {
    assertEverySession(({ deckIds, trickyIds }) =>
      expect(trickyIds).toEqual(expect.arrayContaining(deckIds.slice(0, trickyIds.length))),
    );
  });

  it('shows every card before any repeats when nothing is flagged', () => {
    fc.assert(
      fc.property(createSessionsArbitrary(fc.constant([])), (sessions) => {
        const shownIds = runSessions(sessions).flatMap(({ deckIds }) => deckIds);

        expect(new Set(shownIds.slice(0, 200)).size).toBe(200);
      }),
      PARAMETERS,
    );
  });
});
