import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkTrace } from './checkTrace.js';
import { createTrace } from './createTrace.js';
import { createRequest, recordRuns } from './recordRuns.js';
import { formatFaults } from '../commandOutput.js';
import { ContentError } from '../ContentError.js';
import { hashFiles, hashText } from '../fileHashes.js';
import { CACHE_DIRECTORY, CONTENT_DIRECTORY, JAVA_DIRECTORY } from '../paths.js';
import { readThroughCache } from '../readThroughCache.js';
import { hashVerifier } from '../verifier/verificationCache.js';

/** The recorder reuses the verifier's harness, whose hash also covers the JDK version. */
function hashRecorder() {
  return Promise.all([
    hashVerifier(),
    hashFiles(path.join(JAVA_DIRECTORY, 'refill/recorder'), /\.java$/),
    hashFiles(path.join(CONTENT_DIRECTORY, 'src/traces'), /^(?!.*__tests__).+\.js$/),
  ]);
}

function getCachePath(problem, recorderHashes) {
  const key = JSON.stringify([
    recorderHashes,
    createRequest(problem),
    problem.signature,
    problem.trace,
  ]);
  return path.join(CACHE_DIRECTORY, 'traces', `${hashText(key)}.json`);
}

/**
 * Returns the content of traces.json for `problems`: each trace by problem id, as JSON text, so
 * that the app parses only the one that it opens. Throws a ContentError that lists every fault.
 */
export async function buildTraces(problems) {
  const recorderHashes = await hashRecorder();
  const uncached = problems.filter((problem) => !existsSync(getCachePath(problem, recorderHashes)));
  const runs = uncached.length > 0 ? await recordRuns(uncached) : [];

  const traceTextById = {};
  const messages = [];
  for (const problem of problems) {
    const { trace, faults } = await readThroughCache(getCachePath(problem, recorderHashes), () =>
      createCheckedTrace(problem, runs[uncached.indexOf(problem)]),
    );
    if (faults.length > 0) messages.push(formatFaults({ problem, faults }));
    traceTextById[problem.id] = JSON.stringify(trace);
  }
  if (messages.length > 0) throw new ContentError(messages.join('\n'));
  return traceTextById;
}

function createCheckedTrace(problem, run) {
  const trace = createTrace(problem, run);
  return { trace, faults: checkTrace(problem, trace, run.result) };
}
