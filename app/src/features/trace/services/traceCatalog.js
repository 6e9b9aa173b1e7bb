import { decodeTrace } from '../utils/decodeTrace';

/** Returns the decoded trace of the problem `problemId`. */
export function getTrace(problemId) {
  // Required here so that the file is evaluated on first use, not at launch.
  const traceTextById = require('../../../assets/content/traces.json');
  return decodeTrace(JSON.parse(traceTextById[problemId]));
}
