import { findUnsolvedProblem } from '../plan';

const PROBLEMS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const SOLVED = { status: 'solved' };

describe('findUnsolvedProblem', () => {
  it.each([
    ['starts at the first problem without a start id', {}, null, 'first'],
    ['returns an unsolved start problem', {}, 'second', 'second'],
    ['skips a solved start problem', { second: SOLVED }, 'second', 'third'],
    ['wraps around', { second: SOLVED, third: SOLVED }, 'second', 'first'],
    ['ignores a start id that an update removed', { first: SOLVED }, 'removed', 'second'],
  ])('%s', (_description, progressById, startProblemId, expectedId) => {
    expect(findUnsolvedProblem(PROBLEMS, progressById, startProblemId).id).toBe(expectedId);
  });

  it('returns undefined when every problem is solved', () => {
    const progressById = { first: SOLVED, second: SOLVED, third: SOLVED };

    expect(findUnsolvedProblem(PROBLEMS, progressById, 'first')).toBeUndefined();
  });
});
