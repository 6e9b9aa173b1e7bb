export function getStatus(progressById, problemId) {
  return progressById[problemId]?.status ?? 'not_started';
}

export function countSolved(problems, progressById) {
  return problems.filter((problem) => getStatus(progressById, problem.id) === 'solved').length;
}

/** Returns `{ day, topic, problems, solvedCount, isDone }` for the day numbered `day`. */
export function getPlanDay(problems, progressById, day) {
  const dayProblems = problems.filter((problem) => problem.day === day);
  const solvedCount = countSolved(dayProblems, progressById);
  const isDone = solvedCount === dayProblems.length;
  return { day, topic: dayProblems[0].topic, problems: dayProblems, solvedCount, isDone };
}

export function getPlanDays(problems, progressById) {
  const dayNumbers = [...new Set(problems.map((problem) => problem.day))];
  return dayNumbers.map((day) => getPlanDay(problems, progressById, day));
}

/**
 * Returns the first unsolved problem at or after `startProblemId` in plan order, wrapping around,
 * or undefined when all are solved. An unknown `startProblemId` starts at the first problem.
 */
export function findUnsolvedProblem(problems, progressById, startProblemId) {
  const startIndex = Math.max(
    problems.findIndex((problem) => problem.id === startProblemId),
    0,
  );
  const searchOrder = [...problems.slice(startIndex), ...problems.slice(0, startIndex)];
  return searchOrder.find((problem) => getStatus(progressById, problem.id) !== 'solved');
}
