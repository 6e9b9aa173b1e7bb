import { getBlankNumber, getBlankToken, getTargetBlankId } from './attempt';
import { areAllBlanksCorrect } from './grading';

/**
 * Returns what the screen shows for `blankId` in `attempt`. `appearance` is target, empty, filled
 * or the mark, and `label` reads "Blank 2 of 4, seen.get(diff), wrong".
 */
export function describeBlank(attempt, blankId) {
  const number = getBlankNumber(attempt.blanks, blankId);
  const token = getBlankToken(attempt, blankId);
  const mark = attempt.marks[blankId];
  const isTarget = getTargetBlankId(attempt) === blankId;
  const fillState = token === null ? 'empty' : 'filled';
  const labelParts = [
    `Blank ${number} of ${attempt.blanks.length}`,
    token ?? 'empty',
    mark,
    isTarget && 'selected',
  ];

  return {
    number,
    token,
    mark,
    appearance: isTarget ? 'target' : (mark ?? fillState),
    isFocused: attempt.focusedBlankId === blankId,
    isInitialTarget: isTarget && attempt.focusedBlankId === null,
    isReadOnly: areAllBlanksCorrect(attempt.blanks, attempt.marks),
    label: labelParts.filter(Boolean).join(', '),
  };
}

/** Returns what a screen reader says about `attempt` after a tap on the token at `poolIndex`. */
export function describeFill(attempt, poolIndex) {
  const blank = attempt.blanks.find(({ id }) => attempt.poolIndexes[id] === poolIndex);
  return blank ? describeBlank(attempt, blank.id).label : 'Every blank is full';
}
