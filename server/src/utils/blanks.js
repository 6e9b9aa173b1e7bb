/** Returns the number that the app shows for `blank`: 2 for the id `b2`. */
export function getBlankNumber(blank) {
  return Number(blank.id.slice(1));
}

/** Returns `empty`, `correct` or `wrong`, comparing `filledToken` with `answer` as the app does. */
export function getBlankStatus({ answer, filledToken }) {
  if (!filledToken) return 'empty';
  return filledToken === answer ? 'correct' : 'wrong';
}

/** Returns the first wrong or empty element of `blanks`, or undefined when all are correct. */
export function findTargetBlank(blanks) {
  return blanks.find((blank) => getBlankStatus(blank) !== 'correct');
}
