import { formatFaults, runCommand } from './src/commandOutput.js';
import { ContentError } from './src/ContentError.js';
import { checkGeneratedFiles } from './src/generatedFiles.js';
import { loadProblems } from './src/problems/loadProblems.js';
import { checkRules } from './src/rules/checkRules.js';
import { verifySolution } from './src/verifier/verifySolution.js';
import { createWorkerPool } from './src/verifier/workerPool.js';

async function checkProblems(problems) {
  const workerPool = createWorkerPool();
  const messages = [];
  for (const problem of problems) {
    const solution = await verifySolution(workerPool, problem);
    const faults = [...checkRules(problem, problems), ...solution.faults];
    if (faults.length > 0) messages.push(formatFaults({ problem, faults }));
  }
  await workerPool.close();
  return messages;
}

await runCommand(async () => {
  const { problems, loadFaults } = await loadProblems();
  const messages = [...loadFaults.values(), ...(await checkProblems(problems))];
  for (const fault of await checkGeneratedFiles()) {
    messages.push(`The generated content is out of date: ${fault}. Run "npm run content:build".`);
  }
  if (messages.length > 0) throw new ContentError(messages.join('\n'));

  const testCount = problems.flatMap((problem) => problem.tests).length;
  console.log(
    `${problems.length} solutions pass ${testCount} tests. The generated content is current.`,
  );
});
