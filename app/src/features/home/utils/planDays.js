/** Returns "done", "current" or "open" for `planDay`, given the number of the `currentDay`. */
export function getDayState(planDay, currentDay) {
  if (planDay.isDone) return 'done';
  return planDay.day === currentDay ? 'current' : 'open';
}
