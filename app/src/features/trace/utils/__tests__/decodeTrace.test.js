import { decodeTrace } from '../decodeTrace';

const { steps } = decodeTrace({
  slots: [{ kind: 'scalar', name: 'n', values: ['2', '1'], markerSets: [[]] }],
  calls: [
    ['countDown', { n: '2' }, -1],
    ['countDown', { n: '1' }, 0],
  ],
  actions: [
    ['start', 1, 1],
    ['call', 2, 2],
    ['return', 3, 3],
    ['line', 2, 2],
  ],
  steps: [
    [0, 0, [0, 0]],
    [1, 1, [0, 1]],
    [2, 1],
    [3, 0, [0, 0]],
    [2, 0, [0]],
  ],
});

it('keeps a value until a step changes it or ends its scope', () => {
  expect(steps.map(({ states }) => states[0].value)).toEqual(['2', '1', '1', '2', undefined]);
});

it('lists the innermost call first', () => {
  expect(steps[1].callStack.map((call) => call.argumentsByName.n)).toEqual(['1', '2']);
});

it("compares the step after a return with the caller's own earlier state", () => {
  expect(steps[3].previousStates[0].value).toBe('2');
});
