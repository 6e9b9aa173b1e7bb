import { jest } from '@jest/globals';

import { verifyProblems } from '../verifyProblems.js';
import { createProblem, PROBLEM_SOURCE } from './fixtures.js';

const onReport = jest.fn();
let report;

beforeAll(async () => {
  const problem = createProblem({
    statement: 'Add the numbers.',
    tests: [...PROBLEM_SOURCE.tests, { input: { nums: [2, 2] }, expected: 5 }],
  });
  [report] = await verifyProblems([problem], { allProblems: [problem], onReport });
});

it('reports the rule faults and the failing tests of a problem together', () => {
  expect(report.faults).toEqual([
    'statement: 3 words, expected at least 20',
    'tests[8] (nums = [2, 2]): actual 4, expected 5',
  ]);
});

it('passes the report to onReport', () => {
  expect(onReport).toHaveBeenCalledWith(report);
});
