import { isReviewDue, scheduleReview } from './reviewSchedule';
import {
  createRound,
  getOpenRound,
  isFirstTrySolve,
  isReviewInProgress,
  markRoundAssisted,
} from './round';
import { hasSameTokens } from './tokenPool';
import { getLocalDate } from '../../../shared/utils/localDate';

/** Returns the progress record of a problem that has never been opened. */
export function createProgress(problemId) {
  return {
    problemId,
    status: 'not_started',
    filled: {},
    attempts: 0,
    solvedAt: null,
    poolOrder: [],
    round: createRound('first'),
    hasStar: false,
    review: null,
  };
}

/**
 * Adopts `poolOrder` only if its tokens differ from the stored ones, as on the first visit or after
 * a content update, and clears the fills that are no longer in the pool.
 */
export function reconcilePool(progress, poolOrder) {
  if (hasSameTokens(progress.poolOrder, poolOrder)) return progress;

  const validFills = Object.entries(progress.filled).filter(([, token]) =>
    poolOrder.includes(token),
  );
  return { ...progress, poolOrder, filled: Object.fromEntries(validFills) };
}

/** Starts a review that is due on `today`, with empty blanks and `poolOrder`. */
export function startDueReview(progress, poolOrder, today) {
  if (!isReviewDue(progress, today) || isReviewInProgress(progress.round)) return progress;
  return { ...progress, filled: {}, poolOrder, round: createRound('review') };
}

export function applyFills(progress, filled) {
  const status = hasToken(filled) ? getStartedStatus(progress) : progress.status;
  return { ...progress, status, filled, round: getOpenRound(progress.round) };
}

export function applyHintReceipt(progress) {
  return { ...progress, status: getStartedStatus(progress) };
}

/** Records that a hint was shown or the chat was opened. */
export function applyAssistance(progress) {
  return { ...progress, round: markRoundAssisted(progress.round) };
}

/** Counts one press of Check. One with no token reveals nothing, so the round does not count it. */
export function applyCheck(progress) {
  const round = getOpenRound(progress.round);
  const checkCount = hasToken(progress.filled) ? round.checkCount + 1 : round.checkCount;
  return { ...progress, attempts: progress.attempts + 1, round: { ...round, checkCount } };
}

/** Finishes the round at the instant `now`. A practice round does not change `review`. */
export function applySolve(progress, now) {
  const round = { ...progress.round, isFinished: true };
  if (round.kind === 'practice') return { ...progress, round };

  const isFirstTry = isFirstTrySolve(round);
  return {
    ...progress,
    status: 'solved',
    solvedAt: progress.solvedAt ?? now.toISOString(),
    round,
    hasStar: progress.hasStar || isFirstTry,
    review: scheduleReview(progress.review, { isFirstTry, today: getLocalDate(now) }),
  };
}

export function canShowSolution(progress) {
  return progress?.status === 'solved' && !isReviewInProgress(progress.round);
}

function hasToken(filled) {
  return Object.values(filled).some((token) => token !== null);
}

function getStartedStatus({ status }) {
  return status === 'not_started' ? 'in_progress' : status;
}
