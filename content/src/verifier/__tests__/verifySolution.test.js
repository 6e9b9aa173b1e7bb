import { createProblem } from '../../__tests__/fixtures.js';
import { verifySolution } from '../verifySolution.js';
import { createWorkerPool } from '../workerPool.js';

const workerPool = createWorkerPool();

afterAll(() => workerPool.close());

/** Runs one `test` against `code`, whose first method is the entry method, and returns the faults. */
async function runTest(code, test, judge) {
  const problem = createProblem({ signature: code, code, blanks: [], tests: [test], judge });
  return (await verifySolution(workerPool, problem)).faults.join('\n');
}

describe('values', () => {
  it.each([
    ['double', 2, '2.0'],
    ['String', 'é "\\\n', '"é \\"\\\\\\n"'],
    ['char[][]', ['ab', 'cd'], '["ab", "cd"]'],
    ['List<List<Integer>>', [[1], []], '[[1], []]'],
    ['ListNode', [1, 2], '[1, 2]'],
    ['ListNode', [], '[]'],
    ['TreeNode', [1, null, 2, 3], '[1, null, 2, 3]'],
    ['Node', [[2, 3], [1], [1]], '[[2, 3], [1], [1]]'],
  ])('decodes and encodes the %s %j', async (type, value, displayedValue) => {
    const code = `${type} echo(${type} value) { return value; }`;

    expect(await runTest(code, { input: { value }, expected: false })).toContain(
      `actual ${displayedValue}, expected false`,
    );
  });

  it.each([
    [{ n: 'one' }, 'tests[0] (n = "one"): value "one" is not a valid int'],
    [{ m: 1 }, 'tests[0] (m = 1): the code declares no method echo with the parameters [m]'],
  ])('rejects the input %j for an int parameter n', async (input, expectedFault) => {
    expect(await runTest('int echo(int n) { return n; }', { input, expected: 1 })).toBe(
      expectedFault,
    );
  });
});

describe('judge', () => {
  it.each([
    { comparator: 'exact', expected: [[3], [1, 2]], isMatch: false },
    { comparator: 'unordered', expected: [[3], [1, 2]], isMatch: true },
    { comparator: 'unordered', expected: [[3], [2, 1]], isMatch: false },
    { comparator: 'unordered', expected: [[3], [3], [1, 2]], isMatch: false },
    { comparator: 'unorderedDeep', expected: [[3], [2, 1]], isMatch: true },
  ])('compares [[1, 2], [3]] as in %j', async ({ comparator, expected, isMatch }) => {
    const code = 'int[][] getRows() { return new int[][] {{1, 2}, {3}}; }';

    const faults = await runTest(code, { input: {}, expected }, { comparator });

    expect(faults === '').toBe(isMatch);
  });

  it('reads the result from resultParameter', async () => {
    const code = 'void sort(int[] nums) { Arrays.sort(nums); }';
    const test = { input: { nums: [2, 1] }, expected: [1, 2] };

    expect(await runTest(code, test, { resultParameter: 'nums' })).toBe('');
  });

  it('calls the run method of a driver', async () => {
    const code = 'int square(int n) { return n * n; }';
    const driver = 'int run(String text) { return square(text.length()); }';

    expect(await runTest(code, { input: { text: 'abc' }, expected: 9 }, { driver })).toBe('');
  });

  it.each(['class', 'static class'])(
    'collects the non-void calls of a design %s',
    async (keyword) => {
      const code = `${keyword} Counter {
      int count;
      Counter(int start) { count = start; }
      void add(int n) { count += n; }
      int get() { return count; }
    }`;
      const calls = [['Counter', 5], ['get'], ['add', 2], ['get']];

      expect(await runTest(code, { calls, expected: [5, 7] })).toBe('');
    },
  );
});

describe('faulty programs', () => {
  it.each([
    ['while (true);', 'exceeded 1000000 steps'],
    ['for (;;) do {} while (true);', 'exceeded 1000000 steps'],
    ['for (;;) try { for (;;); } catch (Exception e) {}', 'exceeded 1000000 steps'],
    ['return solve();', 'threw StackOverflowError'],
    ['return new long[1 << 30];', 'threw OutOfMemoryError'],
    ['var tail = new ListNode(2); return tail.next = new ListNode(1, tail);', '[1, 2, cycle to 1]'],
    ['var root = new TreeNode(1); return root.left = root.right = root;', 'actual [1, 1, 1, '],
    ['return new int[50_000_000];', 'actual [0, 0, 0, '],
    ['return new char[0] + " " + new TreeNode();', 'actual "[C@… TreeNode@…"'],
    ['System.out.println("text"); return 1;', 'actual 1, expected 0'],
    ['return List.of(0).getFirst();', 'code: does not compile at line 1'],
  ])('reports `%s` as "%s"', async (body, expectedFault) => {
    expect(await runTest(`Object solve() { ${body} }`, { input: {}, expected: 0 })).toContain(
      expectedFault,
    );
  });

  it('throws when the JVM exits', async () => {
    const faults = runTest('void solve() { System.exit(3); }', { input: {}, expected: 0 });

    await expect(faults).rejects.toThrow('java exited with 3');
  });
});
