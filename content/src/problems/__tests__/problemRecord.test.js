import { createProblem, PROBLEM_SOURCE } from '../../__tests__/fixtures.js';
import { createProblemRecord } from '../problemRecord.js';

it('holds what the app shows, without the tests', () => {
  expect(createProblemRecord(createProblem())).toEqual({
    id: 'array-sum',
    day: 1,
    topic: 'arrays',
    difficulty: 'easy',
    title: 'Array Sum',
    statement: PROBLEM_SOURCE.statement,
    codeTemplate: PROBLEM_SOURCE.code,
    blanks: PROBLEM_SOURCE.blanks,
    poolTokens: ['i < nums.length', 'i++', 'total += nums[i]', ...PROBLEM_SOURCE.distractors],
    examples: [{ input: 'nums = [4, 9, 1]', output: '14' }],
    approach: PROBLEM_SOURCE.approach,
  });
});

it.each([
  {
    signature: 'TreeNode build(String[] words, int k)',
    test: { input: { words: ['a', 'b c'], k: 2 }, expected: [1, null, 2] },
    example: { input: 'words = ["a", "b c"], k = 2', output: '[1, null, 2]' },
  },
  {
    signature: 'class Mean { Mean(int k, int[] nums); double getMean(); }',
    test: { calls: [['Mean', 2, [1, 3]], ['getMean']], expected: [2] },
    example: { input: 'Mean(2, [1, 3]), getMean()', output: '[2.0]' },
  },
])('formats an example of $signature', ({ signature, test, example }) => {
  const problem = createProblem({ signature, tests: [{ ...test, example: true }] });

  expect(createProblemRecord(problem).examples).toEqual([example]);
});
