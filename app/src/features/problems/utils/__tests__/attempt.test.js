import {
  checkAttempt,
  clearBlanks,
  createAttempt,
  fillTargetBlank,
  getFilled,
  getTargetBlankId,
  isTokenUsed,
  selectBlank,
} from '../attempt';

const BLANKS = [
  { id: 'b1', answer: 'i + 1' },
  { id: 'b2', answer: 'i + 1' },
  { id: 'b3', answer: 'j - 1' },
];
const POOL = ['i + 1', 'j - 1', 'i + 1', 'j + 1'];
const SOLUTION = { b1: 'i + 1', b2: 'i + 1', b3: 'j - 1' };

function createFilledAttempt(filled = {}) {
  return createAttempt(BLANKS, POOL, filled);
}

describe('fillTargetBlank', () => {
  it('fills the first empty blank when none is selected', () => {
    const attempt = fillTargetBlank(createFilledAttempt({ b1: 'i + 1' }), 3);

    expect(getFilled(attempt)).toEqual({ b1: 'i + 1', b2: 'j + 1', b3: null });
  });

  it('fills the selected blank', () => {
    const attempt = fillTargetBlank(selectBlank(createFilledAttempt(), 'b3'), 1);

    expect(getFilled(attempt)).toEqual({ b1: null, b2: null, b3: 'j - 1' });
  });

  it('targets the first empty blank after filling the selected one', () => {
    const attempt = fillTargetBlank(selectBlank(createFilledAttempt(), 'b2'), 1);

    expect(getTargetBlankId(attempt)).toBe('b1');
  });

  it('changes nothing when every blank is full', () => {
    const attempt = createFilledAttempt(SOLUTION);

    expect(fillTargetBlank(attempt, 3)).toBe(attempt);
  });

  it('uses a token only once', () => {
    const attempt = fillTargetBlank(createFilledAttempt(), 1);

    expect(fillTargetBlank(attempt, 1)).toBe(attempt);
  });

  it('leaves an identical token in the pool', () => {
    const attempt = fillTargetBlank(createFilledAttempt(), 2);

    expect([isTokenUsed(attempt, 0), isTokenUsed(attempt, 2)]).toEqual([false, true]);
  });
});

describe('selectBlank', () => {
  it('returns the token of a filled blank to the pool', () => {
    const attempt = selectBlank(createFilledAttempt({ b3: 'j - 1' }), 'b3');

    expect(isTokenUsed(attempt, 1)).toBe(false);
  });

  it('makes a filled blank the target', () => {
    const attempt = selectBlank(createFilledAttempt({ b3: 'j - 1' }), 'b3');

    expect(getTargetBlankId(attempt)).toBe('b3');
  });

  it('clears only the mark of the blank whose token changes', () => {
    const attempt = selectBlank(checkAttempt(createFilledAttempt(SOLUTION)), 'b2');

    expect(attempt.marks).toEqual({ b1: 'correct', b3: 'correct' });
  });
});

describe('checkAttempt', () => {
  it('accepts identical tokens in either order', () => {
    const attempt = [2, 0, 1].reduce(fillTargetBlank, createFilledAttempt());

    expect(checkAttempt(attempt).marks).toEqual({ b1: 'correct', b2: 'correct', b3: 'correct' });
  });

  it('focuses a wrong blank before an earlier missing one', () => {
    expect(checkAttempt(createFilledAttempt({ b3: 'j + 1' })).focusedBlankId).toBe('b3');
  });
});

describe('clearBlanks', () => {
  it('empties every blank', () => {
    const attempt = clearBlanks(createFilledAttempt(SOLUTION));

    expect(getFilled(attempt)).toEqual({ b1: null, b2: null, b3: null });
  });
});
