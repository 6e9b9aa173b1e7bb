import { checkRange } from './checkRange.js';
import { formatInput } from '../problems/displayValues.js';

const TEST_COUNT = { min: 8, unit: 'distinct inputs' };
const EXAMPLE_COUNT = { min: 1, max: 2, unit: 'marked "example"' };
const TRACE_COUNT = { min: 1, max: 1, unit: 'marked "trace"' };

/** Checks the number of `tests`, and of those marked as an example or for the trace. */
export function checkTestCounts({ tests }) {
  return [
    ...checkRange('tests', new Set(tests.map(formatInput)).size, TEST_COUNT),
    ...checkRange('tests', tests.filter((test) => test.example).length, EXAMPLE_COUNT),
    ...checkRange('tests', tests.filter((test) => test.trace).length, TRACE_COUNT),
  ];
}
