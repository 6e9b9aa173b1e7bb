import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import { ContentError } from './ContentError.js';
import { compileJavaSources } from './javaRunner.js';
import { buildOutcomes, checkOutcomeLeaks } from './outcomes/buildOutcomes.js';
import { CACHE_DIRECTORY } from './paths.js';
import { readThroughCache } from './readThroughCache.js';
import { checkRules } from './rules/checkRules.js';
import { getCacheKey, hashVerifier } from './verifier/verificationCache.js';
import { verifyPrograms } from './verifier/verifyPrograms.js';
import { createWorkerPool } from './verifier/workerPool.js';

// Each JVM keeps a second core busy with JIT compilation.
const WORKER_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));

async function getVerification(workerPool, problem, verifierHash) {
  const fileName = `${getCacheKey(problem, verifierHash)}.json`;
  try {
    return await readThroughCache(path.join(CACHE_DIRECTORY, 'verifications', fileName), () =>
      verifyPrograms(workerPool, problem),
    );
  } catch (error) {
    // A JVM that crashes or times out fails this problem only.
    if (!(error instanceof ContentError)) throw error;
    return { faults: [error.message], programCount: 0, isExhaustive: false, substitutionRuns: [] };
  }
}

/**
 * Checks the rules and runs the programs of `problems`, a subset of `allProblems`. Returns one
 * `{ problem, faults, programCount, isExhaustive, outcomes }` each, and passes it to `onReport`.
 */
export async function verifyProblems(problems, { allProblems, onReport }) {
  await compileJavaSources();
  const verifierHash = await hashVerifier();
  const workerPool = createWorkerPool();
  const limit = pLimit(WORKER_COUNT);

  async function verifyProblem(problem) {
    const verification = await getVerification(workerPool, problem, verifierHash);
    const { programCount, isExhaustive, substitutionRuns } = verification;
    const outcomes = buildOutcomes(problem, substitutionRuns);
    const faults = [
      ...checkRules(problem, allProblems),
      ...verification.faults,
      ...checkOutcomeLeaks(problem, outcomes),
    ];
    const report = { problem, faults, programCount, isExhaustive, outcomes };
    onReport(report);
    return report;
  }

  const reports = await Promise.all(problems.map((problem) => limit(verifyProblem, problem)));
  await workerPool.close();
  return reports;
}
