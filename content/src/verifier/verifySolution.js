import { runPrograms } from './runPrograms.js';
import { getCompileReason } from '../outcomes/compileReason.js';
import { formatInput, formatResult } from '../problems/displayValues.js';
import { getAnswers } from '../problems/template.js';

const SOLUTION_STEP_LIMIT = 1_000_000;
const MAX_ACTUAL_LENGTH = 1_000;

function describeCompileError(diagnostic) {
  return `code: does not compile at line ${diagnostic}\n  ${getCompileReason(diagnostic)}`;
}

function describeTestFailure(problem, failure) {
  const test = problem.tests[failure.testIndex];
  const prefix = `tests[${failure.testIndex}] (${formatInput(test)})`;
  const expected = `expected ${formatResult(problem, test.expected)}`;
  switch (failure.kind) {
    case 'wrong_result': {
      const actual = formatResult(problem, failure.actual).slice(0, MAX_ACTUAL_LENGTH);
      return `${prefix}: actual ${actual}, ${expected}`;
    }
    case 'exception':
      return `${prefix}: threw ${failure.exceptionType}, ${expected}`;
    case 'timeout':
      return `${prefix}: exceeded ${failure.stepLimit} steps, ${expected}`;
    default:
      return `${prefix}: ${failure.message}`;
  }
}

/** Runs the answers of `problem` on every test, and returns the `faults` and the `stepCounts`. */
export async function verifySolution(workerPool, problem) {
  const [{ diagnostic, failures, stepCounts }] = await runPrograms(workerPool, problem, {
    assignments: [getAnswers(problem)],
    tests: problem.tests.map((test) => ({ ...test, stepLimit: SOLUTION_STEP_LIMIT })),
    maxFailureCount: problem.tests.length,
  });
  if (diagnostic) return { faults: [describeCompileError(diagnostic)], stepCounts: [] };
  return { faults: failures.map((failure) => describeTestFailure(problem, failure)), stepCounts };
}
