import { tokenizeJava } from '@refill/server/src/utils/tokenizeJava.js';

import { checkRange } from './checkRange.js';
import { getPlaceholderIds, getPoolTokens } from '../problems/template.js';

const BLANK_COUNTS = {
  easy: { min: 3, max: 4, unit: 'blanks in an easy problem' },
  medium: { min: 4, max: 5, unit: 'blanks in a medium problem' },
  hard: { min: 5, max: 6, unit: 'blanks in a hard problem' },
};
const DISTRACTOR_COUNT = { min: 3, unit: 'distractors' };
const POOL_SIZE = { max: 10, unit: 'tokens' };
const TOKEN_LENGTH = { max: 24, unit: 'characters' };
const ANSWER_LENGTH = { min: 2, unit: 'Java lexical tokens' };
const BARE_LITERAL = /^([-+]?\s*\d[\w.]*|'(\\.|[^'\\])+'|"(\\.|[^"\\])*")$/;

/** Checks that the blanks and the placeholders of `code` are both b1 to bn, in that order. */
export function checkPlaceholders({ blanks, code }) {
  const expectedIds = blanks.map((_, index) => `b${index + 1}`).join(', ');
  const idsByField = { blanks: blanks.map((blank) => blank.id), code: getPlaceholderIds(code) };
  return Object.entries(idsByField)
    .filter(([, ids]) => ids.join(', ') !== expectedIds)
    .map(([field, ids]) => `${field}: blank ids [${ids.join(', ')}], expected [${expectedIds}]`);
}

/** Checks the number of `blanks` for `difficulty`, and that the leak filter can detect each answer. */
export function checkAnswers({ blanks, difficulty }) {
  const answerFaults = blanks.flatMap(({ id, answer }) => {
    const field = `answer "${answer}" of ${id}`;
    if (BARE_LITERAL.test(answer)) return [`${field}: is a bare literal`];
    return checkRange(field, tokenizeJava(answer).length, ANSWER_LENGTH);
  });
  return [...checkRange('blanks', blanks.length, BLANK_COUNTS[difficulty]), ...answerFaults];
}

function checkDuplicateDistractors(problem) {
  const normalizedTokens = getPoolTokens(problem).map((token) => tokenizeJava(token).join(' '));
  return problem.distractors
    .filter((_, index) => {
      const poolIndex = problem.blanks.length + index;
      return normalizedTokens.indexOf(normalizedTokens[poolIndex]) < poolIndex;
    })
    .map((distractor) => `distractor "${distractor}": duplicates another pool token`);
}

/** Checks the size of the pool of `problem`, its token lengths and its distractors. */
export function checkPool(problem) {
  const poolTokens = getPoolTokens(problem);
  return [
    ...checkRange('distractors', problem.distractors.length, DISTRACTOR_COUNT),
    ...checkRange('pool', poolTokens.length, POOL_SIZE),
    ...poolTokens.flatMap((token) => checkRange(`token "${token}"`, token.length, TOKEN_LENGTH)),
    ...checkDuplicateDistractors(problem),
  ];
}
