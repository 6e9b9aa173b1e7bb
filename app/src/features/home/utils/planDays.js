export function isDayDone({ problems, solvedCount }) {
  return solvedCount === problems.length;
}

/** Returns "done", "current" or "open" for `planDay`, given the number of the `currentDay`. */
export function getDayState(planDay, currentDay) {
  if (isDayDone(planDay)) return 'done';
  return planDay.day === currentDay ? 'current' : 'open';
}
