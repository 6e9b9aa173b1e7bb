import { addLocalDays } from '../../../shared/utils/localDate';

export const EMPTY_STREAK = { dayCount: 0, lastActiveDate: null };

/** Returns the length of `streak` on the local date `today`: 0 once a whole day has been missed. */
export function getStreakLength({ dayCount, lastActiveDate }, today) {
  const isUnbroken = lastActiveDate !== null && lastActiveDate >= addLocalDays(today, -1);
  return isUnbroken ? dayCount : 0;
}

/** Returns true when `streak` already includes the local date `today`. */
export function isDayCounted({ lastActiveDate }, today) {
  // Travelling west can put the last active date one day ahead.
  return [today, addLocalDays(today, 1)].includes(lastActiveDate);
}

/** Returns `streak` after a solve or a finished Refresh session on the local date `today`. */
export function extendStreak(streak, today) {
  if (isDayCounted(streak, today)) return streak;
  if (streak.lastActiveDate > today) return { ...streak, lastActiveDate: today };

  return { dayCount: getStreakLength(streak, today) + 1, lastActiveDate: today };
}
