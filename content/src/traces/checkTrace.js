import { getMarkerName } from './markers.js';
import { getTracedTest } from './recordRuns.js';
import { formatResult } from '../problems/displayValues.js';

const MAX_STEP_COUNT = 500;

function checkResult(problem, { actual, isExpected }) {
  if (isExpected) return [];
  const expected = formatResult(problem, getTracedTest(problem).expected);
  return [`trace: ends in ${formatResult(problem, actual)}, expected ${expected}`];
}

function checkStepCount({ steps }) {
  if (steps.length <= MAX_STEP_COUNT) return [];
  return [`trace: exceeds ${MAX_STEP_COUNT} steps (${steps.length} recorded)`];
}

function checkIndexes(problem, { slots }) {
  return Object.entries(problem.trace?.indexes ?? {}).flatMap(([collectionName, indexes]) => {
    const markerNames = slots
      .filter((slot) => slot.name === collectionName)
      .flatMap((slot) => slot.markerSets.flat())
      .map(([name]) => name);
    return indexes
      .map(getMarkerName)
      .filter((name) => !markerNames.includes(name))
      .map((name) => `trace.indexes: "${name}" is never an int in scope with "${collectionName}"`);
  });
}

/** Returns the faults of the `trace` of `problem`, whose recorded run ended in `result`. */
export function checkTrace(problem, trace, result) {
  return [
    ...checkResult(problem, result),
    ...checkStepCount(trace),
    ...checkIndexes(problem, trace),
  ];
}
