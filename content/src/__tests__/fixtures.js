import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SYLLABUS_ENTRY = {
  id: 'array-sum',
  day: 1,
  topic: 'arrays',
  difficulty: 'easy',
  title: 'Array Sum',
  signature: 'int sum(int[] nums)',
};

/** Returns the blanks b1 to bn with `answers`. */
export function createBlanks(...answers) {
  return answers.map((answer, index) => ({
    id: `b${index + 1}`,
    answer,
    explanation: `Explanation ${index + 1}.`,
  }));
}

export const PROBLEM_SOURCE = {
  statement:
    'Return the sum of all numbers in `nums`. The array may be empty, its numbers may be negative, and the sum fits an `int`.',
  code: `int sum(int[] nums) {
  int total = 0;
  for (int i = 0; {{b1}}; {{b2}}) {
    {{b3}};
  }
  return total;
}`,
  blanks: createBlanks('i < nums.length', 'i++', 'total += nums[i]'),
  distractors: ['i <= nums.length', 'total = nums[i]', 'i += 2'],
  approach: {
    question: 'What do you need to remember?',
    concept: 'One running sum is enough.',
    steps: ['Start at zero.', 'Add each number.', 'Return the sum.'],
    timeComplexity: 'O(n)',
    spaceComplexity: 'O(1)',
  },
  tests: [
    { input: { nums: [4, 9, 1] }, expected: 14, example: true, trace: true },
    { input: { nums: [1, 2, 3, 4] }, expected: 10 },
    { input: { nums: [-1, -2] }, expected: -3 },
    { input: { nums: [5, -5] }, expected: 0 },
    { input: { nums: [1, 2] }, expected: 3 },
    { input: { nums: [-3] }, expected: -3 },
    { input: { nums: [7] }, expected: 7 },
    { input: { nums: [] }, expected: 0 },
  ],
};

/** Returns a problem that passes verification, with `overrides` applied. */
export function createProblem(overrides = {}) {
  const judge = { comparator: 'exact', ...overrides.judge };
  const approach = { ...PROBLEM_SOURCE.approach, ...overrides.approach };
  return { ...SYLLABUS_ENTRY, ...PROBLEM_SOURCE, ...overrides, judge, approach };
}

const temporaryDirectories = [];

afterEach(() =>
  Promise.all(
    temporaryDirectories.splice(0).map((directory) => rm(directory, { recursive: true })),
  ),
);

/** Writes `textByPath` into a new directory, removed after the test, and returns its path. */
export async function createDirectory(textByPath) {
  const directory = await mkdtemp(path.join(tmpdir(), 'refill-content-'));
  temporaryDirectories.push(directory);
  for (const [relativePath, text] of Object.entries(textByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }
  return directory;
}
