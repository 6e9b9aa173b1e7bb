import { createProgramSource, getEntryPoint } from '../problems/javaProgram.js';

const BATCH_SIZE = 200;

/**
 * Compiles `problem` with each of `assignments` on `workerPool`, and runs `tests` until
 * `maxFailureCount` fail. Returns `{ diagnostic }` or `{ failures, stepCounts }` per assignment.
 */
export async function runPrograms(
  workerPool,
  problem,
  { assignments, tests, maxFailureCount = 1 },
) {
  const { comparator } = problem.judge;
  const request = { ...getEntryPoint(problem), comparator, tests, maxFailureCount };
  const results = [];
  for (let start = 0; start < assignments.length; start += BATCH_SIZE) {
    const sources = assignments
      .slice(start, start + BATCH_SIZE)
      .map((tokens) => createProgramSource(problem, tokens));
    results.push(...(await workerPool.sendRequest({ ...request, sources })));
  }
  return results;
}
