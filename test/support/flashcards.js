import { readContentFile } from './content.js';

export const CARDS = readContentFile('flashcards.json');

/** The first card of each topic, which is how the deck of a fresh install starts. */
export const FIRST_CARDS = CARDS.filter((card, index) => card.topic !== CARDS[index - 1]?.topic);

// The characters in a line of a card at a width of 320 dp.
const COLUMN_COUNT = 32;

function estimateLineCount({ title, body, code }) {
  const lines = [title, body, code].join('\n').split('\n');
  return lines.reduce((sum, line) => sum + Math.ceil(line.length / COLUMN_COUNT), 0);
}

export const LONGEST_CARD = CARDS.toSorted(
  (first, second) => estimateLineCount(second) - estimateLineCount(first),
)[0];

/** Returns the `cardReviews` record group in which all of `cards` were seen once. */
export function createCardReviews(cards, overrides) {
  const review = {
    tricky: false,
    flaggedAt: null,
    lastSeenAt: '2027-01-04T09:00:00.000Z',
    seenCount: 1,
    dueAfterSessions: 2,
    ...overrides,
  };
  return Object.fromEntries(cards.map(({ id }) => [id, { cardId: id, ...review }]));
}

/** Returns the `cardReviews` record group in which all of `cards` are tricky. */
export function createTrickyReviews(cards) {
  return createCardReviews(cards, { tricky: true, dueAfterSessions: 1 });
}
