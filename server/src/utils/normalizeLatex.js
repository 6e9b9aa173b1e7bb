const OPERATOR_BY_COMMAND = {
  cdot: '*',
  ge: '>=',
  geq: '>=',
  gt: '>',
  le: '<=',
  leq: '<=',
  lt: '<',
  ne: '!=',
  neq: '!=',
  times: '*',
};

const OPERATOR_COMMAND = new RegExp(
  `\\\\(${Object.keys(OPERATOR_BY_COMMAND).join('|')})(?![a-z])`,
  'g',
);
const FONT_COMMAND = /\\(?:text|math)[a-z]*\{([^{}]*)\}/g;

/** Removes LaTeX's `$` and font commands from `text`, and replaces its operators with Java's. */
export function normalizeLatex(text) {
  return text
    .replace(OPERATOR_COMMAND, (_match, command) => OPERATOR_BY_COMMAND[command])
    .replace(FONT_COMMAND, '$1')
    .replaceAll('$', '');
}

/** Removes the inline math delimiters `\(` and `\)` from `text`. */
export function removeMathParentheses(text) {
  return text.replace(/\\[()]/g, '');
}
