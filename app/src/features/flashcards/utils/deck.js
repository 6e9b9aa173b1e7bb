/**
 * Returns the `length` cards of the next session: tricky cards, then unseen cards with their topics
 * interleaved, then the others by oldest `lastSeenAt`.
 */
export function buildDeck(cards, reviewById, length) {
  const { tricky, unseen, seen } = groupCards(interleaveTopics(cards), reviewById);
  const compareCards = (first, second) =>
    compareReviews(reviewById[first.id], reviewById[second.id]);

  return [...tricky.sort(compareCards), ...unseen, ...seen.sort(compareCards)].slice(0, length);
}

/** Returns how many of `cards` are tricky, and how many of the others are unseen. */
export function countCardGroups(cards, reviewById) {
  const { tricky, unseen } = groupCards(cards, reviewById);
  return { trickyCount: tricky.length, unseenCount: unseen.length };
}

function groupCards(cards, reviewById) {
  const groups = { tricky: [], unseen: [], seen: [] };
  for (const card of cards) groups[getGroupName(reviewById[card.id])].push(card);
  return groups;
}

// A tricky card is always due, because its `dueAfterSessions` never exceeds 1.
function getGroupName(review) {
  if (review?.tricky) return 'tricky';
  return review?.lastSeenAt ? 'seen' : 'unseen';
}

// The first card of every topic, then the second card of every topic, and so on.
function interleaveTopics(cards) {
  const rounds = [];
  const cardCountByTopic = new Map();

  for (const card of cards) {
    const roundIndex = cardCountByTopic.get(card.topic) ?? 0;
    cardCountByTopic.set(card.topic, roundIndex + 1);
    rounds[roundIndex] ??= [];
    rounds[roundIndex].push(card);
  }
  return rounds.flat();
}

// Newest `flaggedAt` first, then oldest `lastSeenAt`.
function compareReviews(first, second) {
  return (
    compareTimestamps(second.flaggedAt, first.flaggedAt) ||
    compareTimestamps(first.lastSeenAt, second.lastSeenAt)
  );
}

// ISO timestamps in UTC sort as text. Null precedes every timestamp.
function compareTimestamps(first, second) {
  if (first === second) return 0;
  return (first ?? '') < (second ?? '') ? -1 : 1;
}
