import flashcards from '../../../assets/content/flashcards.json';
import { createSearchEntry, searchEntries } from '../utils/search';

/** Every flashcard, grouped by topic. */
export const CARDS = flashcards;

export const TOPICS = [...new Set(CARDS.map((card) => card.topic))];

let searchIndex;

/** Returns the card with `cardId`, or undefined. */
export function findCard(cardId) {
  return CARDS.find((card) => card.id === cardId);
}

export function getTopicCards(topic) {
  return CARDS.filter((card) => card.topic === topic);
}

/** Returns the cards that contain all of `terms`, best match first. */
export function searchCards(terms) {
  // Built on first use, not at launch.
  searchIndex ??= CARDS.map(createSearchEntry);
  return searchEntries(searchIndex, terms);
}
