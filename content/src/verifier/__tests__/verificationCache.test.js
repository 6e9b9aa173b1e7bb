import path from 'node:path';

import { createBlanks, createDirectory, createProblem } from '../../__tests__/fixtures.js';
import { getCacheKey, readThroughCache } from '../verificationCache.js';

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

it('returns the cached value on a second read', async () => {
  const filePath = path.join(await createDirectory({}), 'cache', 'key.json');
  await readThroughCache(filePath, () => ({ programCount: 1 }));

  expect(await readThroughCache(filePath, () => ({ programCount: 2 }))).toEqual({
    programCount: 1,
  });
});
