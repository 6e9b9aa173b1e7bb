import { createReview, decrementDueCounts, markSeen, toggleTricky } from '../cardReview';

const NOW = new Date('2027-01-11T09:00:00.000Z');
const REVIEW = createReview('bean-scopes');

describe('markSeen', () => {
  it('records the time and counts the view', () => {
    expect(markSeen(REVIEW, NOW)).toMatchObject({
      lastSeenAt: '2027-01-11T09:00:00.000Z',
      seenCount: 1,
    });
  });

  it.each([
    [0, 2],
    [1, 4],
    [2, 6],
    [3, 8],
    [4, 8],
  ])('after %i earlier views, sets dueAfterSessions to %i', (seenCount, expectedInterval) => {
    expect(markSeen({ ...REVIEW, seenCount }, NOW).dueAfterSessions).toBe(expectedInterval);
  });

  it('keeps a tricky card due in the next session', () => {
    expect(markSeen({ ...REVIEW, tricky: true, seenCount: 3 }, NOW).dueAfterSessions).toBe(1);
  });

  it('stops treating the flag as new', () => {
    expect(markSeen(toggleTricky(REVIEW, NOW), NOW)).toMatchObject({
      tricky: true,
      flaggedAt: null,
    });
  });
});

describe('toggleTricky', () => {
  it('makes a flagged card due in the next session', () => {
    expect(toggleTricky({ ...REVIEW, seenCount: 3, dueAfterSessions: 6 }, NOW)).toMatchObject({
      tricky: true,
      flaggedAt: '2027-01-11T09:00:00.000Z',
      dueAfterSessions: 1,
    });
  });

  it('restores the normal schedule when the card is unflagged', () => {
    const review = { ...REVIEW, seenCount: 3, dueAfterSessions: 6 };

    expect(toggleTricky(toggleTricky(review, NOW), NOW)).toEqual(review);
  });
});

describe('decrementDueCounts', () => {
  it.each([
    [4, 3],
    [1, 0],
    [0, 0],
  ])('changes dueAfterSessions from %i to %i', (dueAfterSessions, expectedCount) => {
    const reviewById = decrementDueCounts({ 'bean-scopes': { ...REVIEW, dueAfterSessions } });

    expect(reviewById['bean-scopes'].dueAfterSessions).toBe(expectedCount);
  });
});
