import problems from '../../../assets/content/problems.json';

/** Every problem, in plan order. */
export const PROBLEMS = problems;

/** Returns the problem with `problemId`, or undefined. */
export function findProblem(problemId) {
  return PROBLEMS.find((problem) => problem.id === problemId);
}

/** Returns what the program does with `token` in `blankId` and the answers in all other blanks. */
export function getOutcome(problemId, blankId, token) {
  // Required here so that the file is evaluated on first use, not at launch.
  const outcomes = require('../../../assets/content/outcomes.json');
  return outcomes[problemId][blankId][token];
}
