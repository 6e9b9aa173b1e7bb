/** Returns the `[key, text]` storage entries that hold `storedData`, a map of key to record group. */
export function getStorageEntries(storedData) {
  return Object.entries(storedData).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
}

/** Returns the progress record of a `problem` that was solved on its second Check. */
export function createSolvedProgress(problem, overrides) {
  return {
    problemId: problem.id,
    status: 'solved',
    filled: Object.fromEntries(problem.blanks.map(({ id, answer }) => [id, answer])),
    attempts: 2,
    solvedAt: '2027-01-04T09:00:00.000Z',
    poolOrder: problem.poolTokens,
    round: { kind: 'first', checkCount: 2, isAssisted: false, isFinished: true },
    hasStar: false,
    review: { firstTryCount: 0, dueDate: '2099-01-01' },
    ...overrides,
  };
}

/** Returns the `progress` record group in which all of `problems` are solved. */
export function createSolvedProgressById(problems, overrides) {
  return Object.fromEntries(
    problems.map((problem) => [problem.id, createSolvedProgress(problem, overrides)]),
  );
}
