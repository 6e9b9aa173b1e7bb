import { createBlanks, createProblem } from '../../__tests__/fixtures.js';
import { getCacheKey } from '../verificationCache.js';

const originalKey = getCacheKey(createProblem(), 'verifier');

it.each([
  ['signature', 'int add(int[] nums)'],
  ['code', 'int sum(int[] nums) {}'],
  ['blanks', createBlanks('i--')],
  ['distractors', ['i--']],
  ['judge', { comparator: 'unordered' }],
  ['tests', []],
])('changes the key with %s', (field, value) => {
  expect(getCacheKey(createProblem({ [field]: value }), 'verifier')).not.toBe(originalKey);
});

it('changes the key with the verifier hash', () => {
  expect(getCacheKey(createProblem(), 'changed verifier')).not.toBe(originalKey);
});

it('keeps the key when only prose changes', () => {
  expect(getCacheKey(createProblem({ statement: 'Changed.' }), 'verifier')).toBe(originalKey);
});
