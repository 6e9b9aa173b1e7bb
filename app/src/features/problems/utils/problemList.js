import { getPlanDays, getStatus } from './plan';
import { isReviewDue } from './reviewSchedule';

/**
 * Returns the flat items of the Problems list: a header for each day that has a problem matching
 * `filters`, followed by a row for each such problem.
 */
export function buildListItems(problems, progressById, filters, today) {
  return getPlanDays(problems, progressById).flatMap((planDay) => {
    const rows = planDay.problems
      .filter((problem) => matchesFilters(problem, getStatus(progressById, problem.id), filters))
      .map((problem, index, matches) => ({
        type: 'problem',
        key: problem.id,
        props: {
          problem,
          status: getStatus(progressById, problem.id),
          hasStar: progressById[problem.id]?.hasStar ?? false,
          isDue: isReviewDue(progressById[problem.id], today),
          isFirst: index === 0,
          isLast: index === matches.length - 1,
        },
      }));
    return rows.length === 0 ? [] : [createHeaderItem(planDay), ...rows];
  });
}

function matchesFilters(problem, status, filters) {
  const matchesDifficulty =
    filters.difficulty === null || filters.difficulty === problem.difficulty;
  const matchesStatus = filters.status === null || filters.status === status;
  return matchesDifficulty && matchesStatus;
}

function createHeaderItem({ day, topic, problems, solvedCount }) {
  const props = { day, topic, solvedCount, problemCount: problems.length };
  return { type: 'day', key: `day-${day}`, props };
}
