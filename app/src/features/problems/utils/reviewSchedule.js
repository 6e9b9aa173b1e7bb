import { addLocalDays } from '../../../shared/utils/localDate';

const RETRY_INTERVAL_DAYS = 1;
const FIRST_TRY_INTERVALS_DAYS = [3, 7, 21];

/** Returns the days until the next review after `firstTryCount` consecutive first-try solves. */
function getReviewInterval(firstTryCount) {
  if (firstTryCount === 0) return RETRY_INTERVAL_DAYS;
  return FIRST_TRY_INTERVALS_DAYS[Math.min(firstTryCount, FIRST_TRY_INTERVALS_DAYS.length) - 1];
}

/** Returns `{ firstTryCount, dueDate }` after a solve on `today`. `review` is null before the first. */
export function scheduleReview(review, { isFirstTry, today }) {
  const firstTryCount = isFirstTry ? (review?.firstTryCount ?? 0) + 1 : 0;
  return { firstTryCount, dueDate: addLocalDays(today, getReviewInterval(firstTryCount)) };
}

export function isReviewDue(progress, today) {
  return Boolean(progress?.review) && progress.review.dueDate <= today;
}

/** Returns the `problems` that are due on `today`, the longest overdue first. */
export function getDueProblems(problems, progressById, today) {
  const getDueTime = (problem) => Date.parse(progressById[problem.id].review.dueDate);

  return problems
    .filter((problem) => isReviewDue(progressById[problem.id], today))
    .sort((first, second) => getDueTime(first) - getDueTime(second));
}
