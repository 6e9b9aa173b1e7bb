import { createProblem } from '../../__tests__/fixtures.js';
import { checkTrace } from '../checkTrace.js';
import { createTrace } from '../createTrace.js';
import { recordRuns } from '../recordRuns.js';

function createTracedProblem({ code, input, expected, indexes = {} }) {
  const tests = [{ input, expected, trace: true }];
  return createProblem({ signature: code, code, blanks: [], tests, trace: { indexes } });
}

const SUM = {
  code: `int sum(int[] nums) {
  Arrays.sort(new Integer[] {2, 1}, (a, b) ->
      a - b);
  int total = 0;
  for (int num : nums) {
    if (num > 4) {
      total += num;
    }
  }
  return total;
}`,
  input: { nums: [4, 9] },
  expected: 9,
};

const SOURCES = {
  sum: SUM,
  wrongResult: { ...SUM, expected: 13 },
  unknownIndex: { ...SUM, indexes: { nums: ['k'] } },
  longRun: { ...SUM, input: { nums: Array(250).fill(0) }, expected: 0 },
  collections: {
    code: `int fill(String text, int i) {
  Map<String, Integer> map = Map.of("c", 1, "a", 2, "b", 3);
  Deque<Integer> stack = new ArrayDeque<>(List.of(1));
  stack.push(2);
  Queue<Integer> heap = new PriorityQueue<>(List.of(1, 9, 4));
  Point point = new Point();
  return 0;
}
class Point {
  int x = 3;
}`,
    input: { text: 'ab', i: 2 },
    expected: 0,
    indexes: { text: ['i - 1'] },
  },
  recursion: {
    code: `int getDepth(TreeNode node) {
  if (node == null) return 0;
  int depth = getDepth(node.left);
  return depth + 1;
}`,
    input: { node: [5, 3, 8] },
    expected: 2,
  },
};

const recordings = {};

beforeAll(async () => {
  const problems = Object.values(SOURCES).map(createTracedProblem);
  const runs = await recordRuns(problems);
  Object.keys(SOURCES).forEach((name, index) => {
    const trace = createTrace(problems[index], runs[index]);
    recordings[name] = { trace, faults: checkTrace(problems[index], trace, runs[index].result) };
  });
});

function getSlot(recordingName, slotName) {
  return recordings[recordingName].trace.slots.find((slot) => slot.name === slotName);
}

describe('steps', () => {
  it('has one step per executed statement, and none inside a lambda', () => {
    const { steps, actions } = recordings.sum.trace;

    expect(steps.map(([actionIndex]) => actions[actionIndex])).toEqual([
      ['start', 1, 1],
      ['line', 2, 3],
      ['line', 4, 4],
      ['line', 5, 5],
      ['line', 6, 6, 'false'],
      ['line', 5, 5],
      ['line', 6, 6, 'true'],
      ['line', 7, 7],
      ['line', 5, 5],
      ['return', 10, 10, '9'],
    ]);
  });

  it('changes a variable in the step of the line that assigns it', () => {
    const { steps, actions, slots } = recordings.sum.trace;
    const [, , [slotIndex, valueIndex]] = steps.find(([index]) => actions[index][1] === 7);

    expect([slots[slotIndex].name, slots[slotIndex].values[valueIndex]]).toEqual(['total', '9']);
  });

  it('links each recursive call to its caller', () => {
    expect(recordings.recursion.trace.calls).toEqual([
      ['getDepth', { node: '5' }, -1],
      ['getDepth', { node: '3' }, 0],
      ['getDepth', { node: 'null' }, 1],
    ]);
  });
});

describe('slots', () => {
  it('marks the element of a for-each loop', () => {
    expect(getSlot('sum', 'nums').markerSets).toEqual([[], [['num', 0]], [['num', 1]]]);
  });

  it('marks a declared index with its offset', () => {
    expect(getSlot('collections', 'text').markerSets.at(-1)).toEqual([['i-1', 1]]);
  });

  it('sorts the keys of Map.of, whose own order differs between runs', () => {
    expect(getSlot('collections', 'map').values[0].map(([key]) => key)).toEqual(['a', 'b', 'c']);
  });

  it.each([
    ['a stack from its bottom', 'stack', 'stack', ['1', '2']],
    ['a heap in priority order', 'heap', 'heap', ['1', '4', '9']],
    ['the fields of another object', 'point', 'object', [['x', '3']]],
  ])('lists %s', (_description, name, kind, expected) => {
    const slot = getSlot('collections', name);

    expect([slot.kind, slot.values.at(-1)]).toEqual([kind, expected]);
  });

  it('keeps the whole tree in one position during a recursive call', () => {
    const { values } = getSlot('recursion', 'TreeNode');

    expect(values.map(({ nodes }) => nodes.map(([, label, x, y]) => `${label}@${x},${y}`))).toEqual(
      [['5@1,0', '3@0,1', '8@2,1']],
    );
  });
});

it.each([
  ['sum', []],
  ['wrongResult', ['trace: ends in 9, expected 13']],
  ['longRun', ['trace: exceeds 500 steps (505 recorded)']],
  ['unknownIndex', ['trace.indexes: "k" is never an int in scope with "nums"']],
])('reports the faults of the %s run', (name, expected) => {
  expect(recordings[name].faults).toEqual(expected);
});
