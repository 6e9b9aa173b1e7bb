/** Returns the mark of `token` in a blank whose answer is `answer`: correct, wrong or missing. */
export function gradeToken(token, answer) {
  if (!token) return 'missing';
  return token.trim() === answer.trim() ? 'correct' : 'wrong';
}

/** Returns the mark of each of `blanks` by blank id, for `filled`, a map of blank id to token. */
export function gradeBlanks(blanks, filled) {
  return Object.fromEntries(blanks.map(({ id, answer }) => [id, gradeToken(filled[id], answer)]));
}

/** Returns the ids of the `blanks` whose entry in `marks` is `mark`. */
export function getBlankIdsWithMark(blanks, marks, mark) {
  return blanks.map((blank) => blank.id).filter((blankId) => marks[blankId] === mark);
}

export function areAllBlanksCorrect(blanks, marks) {
  return blanks.every((blank) => marks[blank.id] === 'correct');
}
