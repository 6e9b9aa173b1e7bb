import { ContentError } from './ContentError.js';
import { MAX_BOUNDED_CHANGE_COUNT } from './verifier/assignments.js';

/** Returns the `faults` of `problem` as an indented list under its source path. */
export function formatFaults({ problem, faults }) {
  const heading = `FAIL content/problems/${problem.id}.yaml`;
  return [heading, ...faults.map((fault) => `  - ${fault}`)].join('\n');
}

/** Prints the faults of a `report` from verifyProblems, or its program count if it has none. */
export function printReport(report) {
  const { problem, faults, programCount, isExhaustive } = report;
  if (faults.length > 0) {
    console.log(formatFaults(report));
    return;
  }
  const scope = isExhaustive ? '' : ` (at most ${MAX_BOUNDED_CHANGE_COUNT} blanks changed)`;
  console.log(`ok   ${problem.id}: ${programCount} programs${scope}`);
}

/** Runs `command`. A ContentError is printed without its stack trace and sets the exit code to 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
