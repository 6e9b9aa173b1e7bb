import { addLocalDays } from '../../../shared/utils/localDate';

export const EMPTY_STREAK = { dayCount: 0, lastActiveDate: null };

/** Returns the length of `streak` on the local date `today`: 0 once a whole day has been missed. */
export function getStreakLength({ dayCount, lastActiveDate }, today) {
  const isUnbroken = lastActiveDate !== null && lastActiveDate >= addLocalDays(today, -1);
  return isUnbroken ? dayCount : 0;
}

/** Returns `streak` after a solve or a finished Refresh session on the local date `today`. */
export function extendStreak(streak, today) {
  // Travelling west can put the last active date one day ahead; that day is already counted.
  const countedDates = [today, addLocalDays(today, 1)];
  if (countedDates.includes(streak.lastActiveDate)) return streak;
  if (streak.lastActiveDate > today) return { ...streak, lastActiveDate: today };

  return { dayCount: getStreakLength(streak, today) + 1, lastActiveDate: today };
}
