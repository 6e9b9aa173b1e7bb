import { checkAnswers, checkPlaceholders, checkPool } from './blankRules.js';
import { checkCodeLayout, checkSignature } from './codeRules.js';
import { checkTestCounts } from './testRules.js';
import { checkAnswerLeaks, checkRepeatedSentences, checkTextLengths } from './textRules.js';

/** Returns the faults of `problem` that need no JVM. Sentences are compared with `allProblems`. */
export function checkRules(problem, allProblems) {
  return [
    ...checkPlaceholders(problem),
    ...checkAnswers(problem),
    ...checkPool(problem),
    ...checkSignature(problem),
    ...checkCodeLayout(problem),
    ...checkAnswerLeaks(problem),
    ...checkTextLengths(problem),
    ...checkRepeatedSentences(problem, allProblems),
    ...checkTestCounts(problem),
  ];
}
