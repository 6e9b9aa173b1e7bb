import { containsAnyAnswer } from '@refill/server/src/services/leakFilter.js';

import { abbreviateInput, abbreviateResults } from './abbreviation.js';
import { GENERIC_REASON, getCompileReason } from './compileReason.js';
import { formatInput, formatResult } from '../problems/displayValues.js';
import { getAnswers } from '../problems/template.js';

function createCompileOutcome(problem, diagnostic) {
  const reason = getCompileReason(diagnostic);
  const isLeak = containsAnyAnswer(reason, getAnswers(problem));
  return { kind: 'compile_error', reason: isLeak ? GENERIC_REASON : reason };
}

function createOutcome(problem, { diagnostic, failure, test }) {
  if (diagnostic) return createCompileOutcome(problem, diagnostic);

  const { kind, exceptionType } = failure;
  const input = abbreviateInput(formatInput(test));
  if (kind === 'timeout') return { kind, input };
  if (kind === 'exception') return { kind, input, exceptionType };

  const actual = formatResult(problem, failure.actual);
  return { kind, input, ...abbreviateResults(actual, formatResult(problem, test.expected)) };
}

/** Returns the entry of `problem` in outcomes.json: its failed `substitutionRuns` by blank and token. */
export function buildOutcomes(problem, substitutionRuns) {
  const outcomes = {};
  for (const run of substitutionRuns.filter(({ diagnostic, failure }) => diagnostic || failure)) {
    outcomes[run.blankId] ??= {};
    outcomes[run.blankId][run.token] = createOutcome(problem, run);
  }
  return outcomes;
}

/** Returns a fault for each text in `outcomes` that contains an answer of `problem`. */
export function checkOutcomeLeaks(problem, outcomes) {
  const texts = Object.values(outcomes).flatMap(Object.values).flatMap(Object.values);
  return [...new Set(texts)]
    .filter((text) => containsAnyAnswer(text, getAnswers(problem)))
    .map((text) => `outcome text "${text}": contains an answer`);
}
