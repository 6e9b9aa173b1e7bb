/** Returns the session's seen cards that are tricky, and how many of all `cards` were ever seen. */
export function summarizeSession({ deck, seenCount }, cards, reviewById) {
  return {
    flaggedCards: deck.slice(0, seenCount).filter((card) => reviewById[card.id]?.tricky),
    totalSeenCount: cards.filter((card) => reviewById[card.id]?.lastSeenAt).length,
  };
}
