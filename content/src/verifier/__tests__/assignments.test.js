import { createBlanks } from '../../__tests__/fixtures.js';
import { listCombinations, listSubstitutions } from '../assignments.js';

function listAllCombinations(answers, distractors) {
  const problem = { blanks: createBlanks(...answers), distractors: [...distractors] };
  const { assignments, isExhaustive } = listCombinations(problem, listSubstitutions(problem));
  return { assignments: assignments.map((tokens) => tokens.join('')), isExhaustive };
}

it('substitutes the distractors and the other answers into each blank', () => {
  const substitutions = listSubstitutions({ blanks: createBlanks('a', 'b'), distractors: ['x'] });

  expect(substitutions.map(({ assignment }) => assignment.join(''))).toEqual([
    'bb',
    'xb',
    'aa',
    'ax',
  ]);
});

it('uses each pool token once in a combination', () => {
  expect(listAllCombinations('ab', 'x')).toEqual({
    assignments: ['ba', 'bx', 'xa'],
    isExhaustive: true,
  });
});

it('uses the answer of two blanks twice', () => {
  expect(listAllCombinations('aab', '').assignments).toEqual(['aba', 'baa']);
});

it('changes at most three blanks when there are over 10,000 combinations', () => {
  const { assignments, isExhaustive } = listAllCombinations('abcde', 'wxyz');

  expect(isExhaustive).toBe(false);
  expect(assignments).toContain('wxyde');
  expect(assignments).not.toContain('wxyze');
});
