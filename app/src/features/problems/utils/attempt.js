import { getBlankIdsWithMark, gradeBlanks } from './grading';

// An attempt is the state of the Problem screen. A blank holds an index into `pool`, not a token's
// text, so that two identical tokens stay distinct. `focusedBlankId` is the blank to keep in view.

/** Returns an unchecked attempt at `blanks`, with the tokens of `filled` taken from `pool`. */
export function createAttempt(blanks, pool, filled) {
  const poolIndexes = {};
  for (const { id } of blanks) {
    const usedIndexes = Object.values(poolIndexes);
    const poolIndex = pool.findIndex(
      (token, index) => token === filled[id] && !usedIndexes.includes(index),
    );
    poolIndexes[id] = poolIndex === -1 ? null : poolIndex;
  }
  return { blanks, pool, poolIndexes, marks: {}, selectedBlankId: null, focusedBlankId: null };
}

/** Returns the token in `blankId`, or null. */
export function getBlankToken({ pool, poolIndexes }, blankId) {
  return pool[poolIndexes[blankId]] ?? null;
}

/** Returns the map of blank id to token or null. */
export function getFilled(attempt) {
  return Object.fromEntries(attempt.blanks.map(({ id }) => [id, getBlankToken(attempt, id)]));
}

/** Returns the 1-based number that the learner sees on `blankId`. */
export function getBlankNumber(blanks, blankId) {
  return blanks.findIndex((blank) => blank.id === blankId) + 1;
}

export function isTokenUsed({ poolIndexes }, poolIndex) {
  return Object.values(poolIndexes).includes(poolIndex);
}

/** Returns the blank that the next token fills: the selected one, the first empty one, or null. */
export function getTargetBlankId({ blanks, poolIndexes, selectedBlankId }) {
  return selectedBlankId ?? blanks.find((blank) => poolIndexes[blank.id] === null)?.id ?? null;
}

/** Moves the token at `poolIndex` into the target blank. With no target, nothing changes. */
export function fillTargetBlank(attempt, poolIndex) {
  const blankId = getTargetBlankId(attempt);
  if (blankId === null || isTokenUsed(attempt, poolIndex)) return attempt;

  const filledAttempt = { ...setPoolIndex(attempt, blankId, poolIndex), selectedBlankId: null };
  return { ...filledAttempt, focusedBlankId: getTargetBlankId(filledAttempt) ?? blankId };
}

/** Selects `blankId` and returns its token, if it has one, to the pool. */
export function selectBlank(attempt, blankId) {
  return {
    ...setPoolIndex(attempt, blankId, null),
    selectedBlankId: blankId,
    focusedBlankId: blankId,
  };
}

export function clearBlanks({ blanks, pool }) {
  return { ...createAttempt(blanks, pool, {}), focusedBlankId: blanks[0].id };
}

/** Marks every blank, and focuses the first wrong one or else the first missing one. */
export function checkAttempt(attempt) {
  const marks = gradeBlanks(attempt.blanks, getFilled(attempt));
  const [firstWrongId] = getBlankIdsWithMark(attempt.blanks, marks, 'wrong');
  const [firstMissingId] = getBlankIdsWithMark(attempt.blanks, marks, 'missing');
  const focusedBlankId = firstWrongId ?? firstMissingId ?? null;
  return { ...attempt, marks, selectedBlankId: null, focusedBlankId };
}

function setPoolIndex(attempt, blankId, poolIndex) {
  if (attempt.poolIndexes[blankId] === poolIndex) return attempt;
  return {
    ...attempt,
    poolIndexes: { ...attempt.poolIndexes, [blankId]: poolIndex },
    marks: { ...attempt.marks, [blankId]: undefined },
  };
}
