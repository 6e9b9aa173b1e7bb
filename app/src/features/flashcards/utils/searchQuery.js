const STOP_WORDS = [
  'a',
  'an',
  'and',
  'are',
  'between',
  'difference',
  'is',
  'the',
  'versus',
  'vs',
  'vs.',
  'what',
];

/**
 * Splits `query` into lowercase terms. The curly quotes of phone keyboards become straight, and a
 * question loses its question mark and its stop words.
 */
export function parseQuery(query) {
  const text = query
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/([a-z)])\?\s*$/, '$1');
  const words = text.match(/\S+/g) ?? [];
  const keywords = words.filter((word) => !STOP_WORDS.includes(word));
  return keywords.length > 0 ? keywords : words;
}

/** Returns `term` without a common suffix, so that "deadlocks" also matches "deadlock". */
export function getStem(term) {
  return term.replace(/^([a-z]{4,}?)(ies|ing|ion|es|s)$/, '$1');
}
