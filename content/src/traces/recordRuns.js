import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runJavaMain } from '../javaRunner.js';
import { createProgramSource, getEntryPoint } from '../problems/javaProgram.js';
import { getAnswers } from '../problems/template.js';

/** Returns the test of `problem` that is marked `trace`. */
export function getTracedTest(problem) {
  return problem.tests.find((test) => test.trace);
}

/** Returns what RecorderMain needs to run the solution of `problem` on its traced test. */
export function createRequest(problem) {
  return {
    ...getEntryPoint(problem),
    source: createProgramSource(problem, getAnswers(problem)),
    comparator: problem.judge.comparator,
    test: getTracedTest(problem),
  };
}

/** Runs each of `problems` under the debugger, and returns one `{ events, result }` for each. */
export async function recordRuns(problems) {
  const classDirectory = await mkdtemp(path.join(tmpdir(), 'refill-traces-'));
  try {
    const output = await runJavaMain('refill.recorder.RecorderMain', {
      args: [classDirectory],
      input: JSON.stringify(problems.map(createRequest)),
    });
    return JSON.parse(output);
  } finally {
    await rm(classDirectory, { recursive: true });
  }
}
