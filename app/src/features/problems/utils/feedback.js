import { getBlankNumber, getBlankToken } from './attempt';
import { getBlankIdsWithMark } from './grading';

/**
 * Returns what the last Check has to report about `attempt`, or null. With wrong blanks it
 * describes the focused one, or else the first; otherwise it gives only `missingCount`.
 */
export function getFeedback(attempt) {
  const { blanks, marks, focusedBlankId } = attempt;
  const wrongIds = getBlankIdsWithMark(blanks, marks, 'wrong');

  if (wrongIds.length === 0) {
    if (getBlankIdsWithMark(blanks, marks, 'missing').length === 0) return null;
    // A blank that was emptied after the Check has no mark.
    const emptyBlanks = blanks.filter(({ id }) => getBlankToken(attempt, id) === null);
    return { kind: 'missing', missingCount: emptyBlanks.length };
  }

  const wrongIndex = Math.max(wrongIds.indexOf(focusedBlankId), 0);
  const blankId = wrongIds[wrongIndex];
  return {
    kind: 'wrong',
    blankId,
    blankNumber: getBlankNumber(blanks, blankId),
    token: getBlankToken(attempt, blankId),
    wrongIndex,
    wrongCount: wrongIds.length,
    nextBlankId: wrongIds[(wrongIndex + 1) % wrongIds.length],
    areOthersCorrect: getBlankIdsWithMark(blanks, marks, 'correct').length === blanks.length - 1,
  };
}
