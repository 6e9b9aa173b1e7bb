const STOP_WORDS = new Set(
  'a an and are at be can do does for how i in is it me my of on or so that the this to we what when which why with you'.split(
    ' ',
  ),
);

function getTerms(text) {
  const words = text.toLowerCase().match(/\w+/g) ?? [];
  return new Set(
    words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.replace(/s$/, '')),
  );
}

/** Returns the element of `passages` that shares the most terms with `question`; first on a tie. */
export function findRelevantPassage(passages, question) {
  const questionTerms = getTerms(question);
  const scores = passages.map(
    (passage) => [...getTerms(passage)].filter((term) => questionTerms.has(term)).length,
  );
  return passages[scores.indexOf(Math.max(...scores))];
}
