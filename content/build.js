import { printReport, runCommand } from './src/commandOutput.js';
import { ContentError } from './src/ContentError.js';
import { getCachedFlashcards } from './src/flashcards/flashcardCache.js';
import { hashSources, writeGeneratedFiles } from './src/generatedFiles.js';
import { loadProblems } from './src/problems/loadProblems.js';
import { createProblemRecord } from './src/problems/problemRecord.js';
import { buildTraces } from './src/traces/buildTraces.js';
import { verifyProblems } from './src/verifyProblems.js';

/** Verifies and traces the problems with `requestedIds`, or all if it is empty. Throws on a fault. */
async function verifyContent(requestedIds) {
  const { problems: allProblems, loadFaults } = await loadProblems();
  const loadedIds = allProblems.map((problem) => problem.id);
  const ids = requestedIds.length > 0 ? requestedIds : [...loadedIds, ...loadFaults.keys()];

  const problems = allProblems.filter((problem) => ids.includes(problem.id));
  const reports = await verifyProblems(problems, { allProblems, onReport: printReport });
  const programCount = reports.reduce((sum, report) => sum + report.programCount, 0);
  const passedCount = reports.filter((report) => report.faults.length === 0).length;
  const summary = `${passedCount} of ${ids.length} problems verified, ${programCount} programs run.`;
  if (passedCount < ids.length) {
    const sourceFaults = ids
      .filter((id) => !loadedIds.includes(id))
      .map((id) => loadFaults.get(id) ?? `Unknown problem id "${id}"`);
    throw new ContentError([...sourceFaults, summary].join('\n'));
  }
  console.log(summary);

  const traces = await buildTraces(problems);
  console.log(`${problems.length} of ${ids.length} traces end in their expected value.`);
  return { reports, traces };
}

async function buildContent() {
  // Hashed first, so that a source edited during the build leaves the output marked as stale.
  const sourceHash = await hashSources();
  const { reports, traces } = await verifyContent([]);
  const dataByFileName = {
    'problems.json': reports.map(({ problem }) => createProblemRecord(problem)),
    'outcomes.json': Object.fromEntries(
      reports.map(({ problem, outcomes }) => [problem.id, outcomes]),
    ),
    'traces.json': traces,
    'flashcards.json': await getCachedFlashcards(),
  };
  await writeGeneratedFiles({ dataByFileName, sourceHash });
  console.log(`Wrote ${Object.keys(dataByFileName).join(', ')}.`);
}

const argumentIds = [...new Set(process.argv.slice(2))];
await runCommand(() => (argumentIds.length > 0 ? verifyContent(argumentIds) : buildContent()));
