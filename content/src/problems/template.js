const PLACEHOLDER = /\{\{b\d+\}\}/g;

/** Returns the blank ids of the placeholders in `code`, in order of appearance. */
export function getPlaceholderIds(code) {
  return (code.match(PLACEHOLDER) ?? []).map((placeholder) => placeholder.slice(2, -2));
}

/** Returns the parts of `code` before, between and after its placeholders. */
export function getVisibleSegments(code) {
  return code.split(PLACEHOLDER);
}

/** Returns `code` with its placeholders replaced by `tokens`, in order of appearance. */
export function fillTemplate(code, tokens) {
  return getVisibleSegments(code)
    .map((segment, index) => segment + (tokens[index] ?? ''))
    .join('');
}

/** Returns the answers of `problem` in blank order. */
export function getAnswers(problem) {
  return problem.blanks.map((blank) => blank.answer);
}

/** Returns the answers and distractors of `problem`. An answer of two blanks occurs twice. */
export function getPoolTokens(problem) {
  return [...getAnswers(problem), ...problem.distractors];
}
