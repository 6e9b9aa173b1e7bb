import { areAllBlanksCorrect, gradeBlanks, gradeToken } from '../grading';

const BLANKS = [
  { id: 'b1', answer: 'mid + 1' },
  { id: 'b2', answer: 'mid - 1' },
];

describe('gradeToken', () => {
  it.each([
    ['the answer', 'stack.pop()', 'correct'],
    ['the answer inside whitespace', '  stack.pop() ', 'correct'],
    ['the answer in another letter case', 'Stack.pop()', 'wrong'],
    ['another token', 'stack.peek()', 'wrong'],
    ['no token', null, 'missing'],
  ])('grades %s', (_description, token, expectedMark) => {
    expect(gradeToken(token, 'stack.pop()')).toBe(expectedMark);
  });
});

describe('gradeBlanks', () => {
  it('marks the answer of another blank as wrong', () => {
    expect(gradeBlanks(BLANKS, { b1: 'mid - 1', b2: 'mid + 1' })).toEqual({
      b1: 'wrong',
      b2: 'wrong',
    });
  });
});

describe('areAllBlanksCorrect', () => {
  it.each([
    [{ b1: 'correct', b2: 'correct' }, true],
    [{ b1: 'correct', b2: 'missing' }, false],
    [{ b1: 'correct' }, false],
  ])('for the marks %j returns %s', (marks, expected) => {
    expect(areAllBlanksCorrect(BLANKS, marks)).toBe(expected);
  });
});
