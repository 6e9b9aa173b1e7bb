import { isDeepStrictEqual } from 'node:util';

import { listCombinations, listSubstitutions } from './assignments.js';
import { runPrograms } from './runPrograms.js';
import { verifySolution } from './verifySolution.js';
import { formatInput } from '../problems/displayValues.js';

const MIN_STEP_LIMIT = 50_000;
const STEP_LIMIT_FACTOR = 20;

// Shortest input first, so that a program's first failure is the one to show.
function prepareTests(problem, solutionStepCounts) {
  return problem.tests
    .map((test, index) => ({
      ...test,
      stepLimit: Math.max(MIN_STEP_LIMIT, solutionStepCounts[index] * STEP_LIMIT_FACTOR),
    }))
    .sort((first, second) => formatInput(first).length - formatInput(second).length);
}

function describeAssignment({ blanks }, tokens) {
  return blanks
    .flatMap(({ id, answer }, index) =>
      tokens[index] === answer ? [] : `${id} = "${tokens[index]}"`,
    )
    .join(', ');
}

function checkAllFail(problem, assignments, results) {
  return assignments
    .filter((_, index) => results[index].failures?.length === 0)
    .map((tokens) => `second passing assignment: ${describeAssignment(problem, tokens)}`);
}

async function verifySubstitutions(workerPool, problem, tests) {
  const substitutions = listSubstitutions(problem);
  const assignments = substitutions.map(({ assignment }) => assignment);
  const results = await runPrograms(workerPool, problem, { assignments, tests });

  // A second run gets other identity hash codes, and so exposes a result that depends on them.
  const repeatedResults = await runPrograms(workerPool, problem, { assignments, tests });
  const nondeterminismFaults = assignments
    .filter(
      (_, index) => !isDeepStrictEqual(results[index].failures, repeatedResults[index].failures),
    )
    .map((tokens) => `nondeterministic result: ${describeAssignment(problem, tokens)}`);

  const runs = substitutions.map(({ blankId, token }, index) => {
    const { diagnostic, failures: [failure] = [] } = results[index];
    return { blankId, token, diagnostic, failure, test: failure && tests[failure.testIndex] };
  });
  return {
    runs,
    faults: [...checkAllFail(problem, assignments, results), ...nondeterminismFaults],
  };
}

/**
 * Runs the solution of `problem`, every single substitution, and the combinations of those that
 * compile. Returns the `faults`, the `programCount`, `isExhaustive` (see listCombinations) and the
 * `substitutionRuns`, each with its `diagnostic` or with its `failure` and `test`.
 */
export async function verifyPrograms(workerPool, problem) {
  const solution = await verifySolution(workerPool, problem);
  if (solution.faults.length > 0) {
    return { faults: solution.faults, programCount: 1, isExhaustive: false, substitutionRuns: [] };
  }

  const tests = prepareTests(problem, solution.stepCounts);
  const { runs, faults } = await verifySubstitutions(workerPool, problem, tests);
  const compilingRuns = runs.filter((run) => !run.diagnostic);
  const typeFaults = problem.blanks
    .filter(({ id }) => !compilingRuns.some((run) => run.blankId === id))
    .map(({ id, answer }) => `blank ${id}: no pool token but the answer "${answer}" compiles`);

  const { assignments, isExhaustive } = listCombinations(problem, compilingRuns);
  const results = await runPrograms(workerPool, problem, { assignments, tests });
  return {
    faults: [...typeFaults, ...faults, ...checkAllFail(problem, assignments, results)],
    programCount: 1 + runs.length + assignments.length,
    isExhaustive,
    substitutionRuns: runs,
  };
}
