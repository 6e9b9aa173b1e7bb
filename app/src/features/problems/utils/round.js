// A round is one pass at a problem, and ends with a solve. Its `kind` is "first" for the first
// visit, "review" for a scheduled review, and "practice" for any other repeat.

export function createRound(kind) {
  return { kind, checkCount: 0, isAssisted: false, isFinished: false };
}

/** Returns `round` while it is unfinished, and otherwise a new practice round. */
export function getOpenRound(round) {
  return round.isFinished ? createRound('practice') : round;
}

/** Returns `round` with the tutor's help recorded. Help after the solve does not count. */
export function markRoundAssisted(round) {
  return round.isFinished ? round : { ...round, isAssisted: true };
}

export function isReviewInProgress(round) {
  return round?.kind === 'review' && !round.isFinished;
}

/** Returns true when a first visit or a review was solved on its first Check without the tutor. */
export function isFirstTrySolve({ kind, checkCount, isAssisted, isFinished }) {
  return isFinished && kind !== 'practice' && checkCount === 1 && !isAssisted;
}
