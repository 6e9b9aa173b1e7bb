import { createBlanks, createProblem, PROBLEM_SOURCE } from '../../__tests__/fixtures.js';
import { verifyPrograms } from '../verifyPrograms.js';
import { createWorkerPool } from '../workerPool.js';

const workerPool = createWorkerPool();
const verifyFixture = (overrides) => verifyPrograms(workerPool, createProblem(overrides));

afterAll(() => workerPool.close());

it('accepts a problem with one passing assignment', async () => {
  // The solution, 15 substitutions and 18 combinations.
  expect(await verifyFixture()).toMatchObject({ faults: [], programCount: 34, isExhaustive: true });
});

it('rejects a wrong solution with every failing test', async () => {
  const { faults } = await verifyFixture({
    code: PROBLEM_SOURCE.code.replace('return total', 'return Math.abs(total)'),
  });

  expect(faults).toEqual([
    'tests[2] (nums = [-1, -2]): actual 3, expected -3',
    'tests[5] (nums = [-3]): actual 3, expected -3',
  ]);
});

it('rejects a distractor that is equivalent to an answer', async () => {
  const { faults } = await verifyFixture({ distractors: ['i != nums.length'] });

  expect(faults).toEqual(['second passing assignment: b1 = "i != nums.length"']);
});

it('rejects distractors that pass only together', async () => {
  const { faults } = await verifyFixture({
    code: `int sum(int[] nums) {
      int total = 0;
      for (int {{b1}}; {{b2}}; {{b3}}) total += nums[i];
      return total;
    }`,
    blanks: createBlanks('i = 0', 'i < nums.length', 'i++'),
    distractors: ['i = nums.length - 1', 'i >= 0', 'i--'],
  });

  expect(faults).toEqual([
    'second passing assignment: b1 = "i = nums.length - 1", b2 = "i >= 0", b3 = "i--"',
  ]);
});

it('rejects a blank in which only the answer compiles', async () => {
  const { faults } = await verifyFixture({ distractors: ['i += 2'] });

  expect(faults).toEqual(['blank b1: no pool token but the answer "i < nums.length" compiles']);
});

it('rejects a substitution whose result depends on an identity hash code', async () => {
  const { faults } = await verifyFixture({ distractors: ['i < 1', 'total = nums.hashCode()'] });

  expect(faults).toEqual(['nondeterministic result: b3 = "total = nums.hashCode()"']);
});
