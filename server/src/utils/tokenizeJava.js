/** No Java expression contains this token, so no match can span it. */
export const BOUNDARY_TOKEN = ' ¶ ';

const DECIMAL_LITERAL = /\d+\.\d+/u;
const WORD = /[\p{L}\p{N}_$]+/u;
// `*` is always its own token, even before `=`, because it may be a Markdown emphasis mark.
const COMPOUND_OPERATOR = /(?:<<|>>>?)=?|[-+/%&|^<>=!]=|\+\+|--|&&|\|\||->|::/u;
const SYMBOL = /\S/u;

const TOKEN = new RegExp(
  [DECIMAL_LITERAL, WORD, COMPOUND_OPERATOR, SYMBOL].map(({ source }) => source).join('|'),
  'gu',
);

/** Splits `text`, which may be code or prose, into Java words, numbers, operators and symbols. */
export function tokenizeJava(text) {
  return text.match(TOKEN) ?? [];
}
