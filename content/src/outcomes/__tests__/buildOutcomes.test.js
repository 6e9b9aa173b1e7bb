import { createBlanks, createProblem, PROBLEM_SOURCE } from '../../__tests__/fixtures.js';
import { verifyPrograms } from '../../verifier/verifyPrograms.js';
import { createWorkerPool } from '../../verifier/workerPool.js';
import { buildOutcomes, checkOutcomeLeaks } from '../buildOutcomes.js';

const STATEMENT_REASON =
  'This spot needs a statement, such as an assignment or a call, not just a value.';

// b1 is a loop condition and b3 is a statement.
const COMPILE_ERRORS = [
  ['b1', 'nums.length', 'The code needs a boolean but gets an int.'],
  ['b1', 'new ArrayList<List<String>>()', 'The code needs a boolean but gets an ArrayList.'],
  ['b1', 'new HashMap<>()', 'The code needs a boolean but gets a HashMap.'],
  ['b1', 'null', 'The code needs a boolean but gets null.'],
  ['b1', 'Integer::sum', 'The code needs a boolean but gets a function.'],
  ['b1', 'j > 0', 'No variable named “j” is in scope here.'],
  ['b1', 'node.next.isEmpty()', 'No variable named “node” is in scope here.'],
  ['b1', 'nums.isEmpty()', 'No method named “isEmpty” is available here.'],
  ['b1', 'Arrays.sort(nums)', 'This call returns nothing, but a value is needed here.'],
  ['b1', 'i < Arrays.sort(nums)', 'This call returns nothing, but a value is needed here.'],
  ['b1', 'true', 'The code after this token could never run.'],
  ['b1', 'nums == 0', 'Java can’t compare an int[] with an int.'],
  ['b1', 'i && true', 'The && operator doesn’t work on an int and a boolean.'],
  ['b1', '!i', 'The ! operator doesn’t work on an int.'],
  ['b1', 'i, total', 'This token isn’t valid Java syntax in this spot.'],
  ['b3', 'total + 1', STATEMENT_REASON],
  ['b3', 'i < total', STATEMENT_REASON],
  ['b3', 'i < 0', STATEMENT_REASON],
  ['b3', 'total = 1L', 'Turning a long into an int needs a cast.'],
  ['b3', 'sum(nums, i)', '“sum” gets the wrong number of arguments.'],
  ['b3', 'Math.max(i, true)', 'No version of “max” accepts these arguments.'],
  ['b3', 'int next = next + 1', '“next” is read before it has a value.'],
  ['b3', 'Arrays.setAll(nums, j -> i)', '“i” changes, so a lambda can’t use it.'],
  ['b3', 'for (int n : total)', 'A for-each loop can’t iterate over an int.'],
  ['b3', 'int total = 1', '“total” is declared twice.'],
  ['b3', 'i + 1 = total', 'Only a variable can be assigned a value.'],
];

let outcomes;

beforeAll(async () => {
  const distractors = [...PROBLEM_SOURCE.distractors, ...COMPILE_ERRORS.map(([, token]) => token)];
  const problem = createProblem({ distractors });
  const workerPool = createWorkerPool();
  const { substitutionRuns } = await verifyPrograms(workerPool, problem);
  await workerPool.close();
  outcomes = buildOutcomes(problem, substitutionRuns);
});

it('records a wrong result with the shortest failing input', () => {
  expect(outcomes.b3['total = nums[i]']).toEqual({
    kind: 'wrong_result',
    input: 'nums = [1, 2]',
    actual: '2',
    expected: '3',
  });
});

it('records an exception with its type', () => {
  expect(outcomes.b1['i <= nums.length']).toEqual({
    kind: 'exception',
    input: 'nums = []',
    exceptionType: 'ArrayIndexOutOfBoundsException',
  });
});

it('records an infinite loop as a timeout', () => {
  expect(outcomes.b2['total += nums[i]']).toEqual({ kind: 'timeout', input: 'nums = [7]' });
});

it.each(COMPILE_ERRORS)('explains why %s = `%s` does not compile', (blankId, token, reason) => {
  expect(outcomes[blankId][token]).toEqual({ kind: 'compile_error', reason });
});

it('replaces a compile reason that contains an answer', () => {
  const problem = createProblem({ blanks: createBlanks('int[]') });
  const diagnostic = '1:1: compiler.err.operator.cant.be.applied: !, int[]';

  const { b1 } = buildOutcomes(problem, [{ blankId: 'b1', token: '!nums', diagnostic }]);

  expect(b1['!nums'].reason).toBe('This token doesn’t fit the code around it.');
});

it('reports an input that contains an answer', () => {
  const problem = createProblem({ blanks: createBlanks('k = 1') });

  expect(
    checkOutcomeLeaks(problem, { b1: { 'k = 0': { kind: 'timeout', input: 'k = 1' } } }),
  ).toEqual(['outcome text "k = 1": contains an answer']);
});
