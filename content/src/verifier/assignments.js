import { getAnswers, getPoolTokens } from '../problems/template.js';

const MAX_EXHAUSTIVE_COUNT = 10_000;
export const MAX_BOUNDED_CHANGE_COUNT = 3;

/** Returns each way to put one wrong pool token in `problem`: `{ blankId, token, assignment }`. */
export function listSubstitutions(problem) {
  const answers = getAnswers(problem);
  const distinctTokens = [...new Set(getPoolTokens(problem))];
  return problem.blanks.flatMap((blank, index) =>
    distinctTokens
      .filter((token) => token !== blank.answer)
      .map((token) => ({ blankId: blank.id, token, assignment: answers.with(index, token) })),
  );
}

function enumerateAssignments(candidatesByBlank, unusedTokens) {
  if (candidatesByBlank.length === 0) return [[]];
  const [candidates, ...laterCandidates] = candidatesByBlank;
  return candidates
    .filter((token) => unusedTokens.includes(token))
    .flatMap((token) => {
      const remainingTokens = unusedTokens.toSpliced(unusedTokens.indexOf(token), 1);
      return enumerateAssignments(laterCandidates, remainingTokens).map((rest) => [token, ...rest]);
    });
}

/**
 * Returns the `assignments` of `problem` that combine two or more of `substitutions` and use each
 * pool token once. Above MAX_EXHAUSTIVE_COUNT, `isExhaustive` is false and only those that change at
 * most MAX_BOUNDED_CHANGE_COUNT blanks are returned.
 */
export function listCombinations(problem, substitutions) {
  const answers = getAnswers(problem);
  const countChanges = (tokens) => tokens.filter((token, index) => token !== answers[index]).length;
  const candidatesByBlank = problem.blanks.map(({ id, answer }) => [
    answer,
    ...substitutions.filter(({ blankId }) => blankId === id).map(({ token }) => token),
  ]);
  const assignments = enumerateAssignments(candidatesByBlank, getPoolTokens(problem)).filter(
    (tokens) => countChanges(tokens) >= 2,
  );
  if (assignments.length <= MAX_EXHAUSTIVE_COUNT) return { assignments, isExhaustive: true };
  return {
    assignments: assignments.filter((tokens) => countChanges(tokens) <= MAX_BOUNDED_CHANGE_COUNT),
    isExhaustive: false,
  };
}
