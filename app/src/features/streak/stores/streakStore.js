import { z } from 'zod/v3';

import { useToday } from '../../../shared/hooks/useToday';
import { createPersistedStore } from '../../../shared/stores/createPersistedStore';
import { getToday } from '../../../shared/utils/localDate';
import { EMPTY_STREAK, extendStreak, getStreakLength, isDayCounted } from '../utils/streak';

const useStreakStore = createPersistedStore({
  key: 'streak',
  schema: z.object({
    dayCount: z.number().int().nonnegative(),
    lastActiveDate: z.string().date().nullable(),
  }),
  defaultData: EMPTY_STREAK,
});

export const { loadData: loadStreak, resetData: resetStreak } = useStreakStore.getState();

/** Counts today as a day of practice. */
export function recordPracticeDay() {
  useStreakStore.getState().updateData((streak) => extendStreak(streak, getToday()));
}

/** Returns `{ dayCount, isTodayCounted }` of the current streak. */
export function useStreak() {
  const today = useToday();
  const streak = useStreakStore((state) => state.data);
  return { dayCount: getStreakLength(streak, today), isTodayCounted: isDayCounted(streak, today) };
}
