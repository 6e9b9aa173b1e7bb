import { formatInput, formatResult } from './displayValues.js';
import { getPoolTokens } from './template.js';

/** Returns the record of `problem` for problems.json. */
export function createProblemRecord(problem) {
  const { id, day, topic, difficulty, title, statement, code, blanks, approach, tests } = problem;
  const examples = tests
    .filter((test) => test.example)
    .map((test) => ({ input: formatInput(test), output: formatResult(problem, test.expected) }));
  return {
    id,
    day,
    topic,
    difficulty,
    title,
    statement,
    codeTemplate: code,
    blanks,
    poolTokens: getPoolTokens(problem),
    examples,
    approach,
  };
}
