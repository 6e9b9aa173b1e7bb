import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { getBlankIdsWithMark } from './grading';

export const DIFFICULTY_LABELS = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };

export const STATUS_LABELS = {
  not_started: 'Not started',
  in_progress: 'In progress',
  solved: 'Solved',
};

export function formatRowStatus({ status, hasStar, isDue }) {
  if (isDue) return 'Solved · review due';
  return hasStar ? 'Solved first try' : STATUS_LABELS[status];
}

/** Returns `topic` with a capital first letter. */
export function formatTopic(topic) {
  return topic[0].toUpperCase() + topic.slice(1);
}

/** Returns a problem's position in the plan: "Day 4 · Hash maps". */
export function formatPlanPosition({ day, topic }) {
  return `Day ${day} · ${formatTopic(topic)}`;
}

/** Returns what a screen reader says after a Check that gave `marks` to `blanks`. */
export function formatCheckResult(blanks, marks) {
  const correctCount = getBlankIdsWithMark(blanks, marks, 'correct').length;
  return `${correctCount} of ${blanks.length} blanks correct`;
}

/** Returns when the review on the local date `dueDate` comes, as seen from `today`. */
export function formatReviewDate(dueDate, today) {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  if (dayCount <= 0) return 'Due for review';
  if (dayCount === 1) return 'Review tomorrow';
  return `Review in ${dayCount} days`;
}
