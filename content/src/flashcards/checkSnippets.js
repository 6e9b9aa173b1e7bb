import { runJavaMain } from '../javaRunner.js';
import { createSnippetTask } from './snippetTask.js';

const MAIN_CLASS = 'refill.verifier.SnippetCheckerMain';
const DEFAULT_TIMEOUT_MS = 20_000;

function findFault(snippet, result) {
  if (result.isSkipped) return null;
  if (result.error) return `code: ${result.error} (value: ${JSON.stringify(snippet.code)})`;

  const expectedOutput = snippet.output ?? '';
  const actualOutput = result.output.replaceAll('\r\n', '\n').trimEnd();
  if (actualOutput === expectedOutput) return null;
  return `output: The code printed ${JSON.stringify(actualOutput)} (value: ${JSON.stringify(expectedOutput)})`;
}

/**
 * Parses, compiles or runs `snippets` in one JVM, allowing `timeoutMs` for each run. Returns
 * `{ isSkipped, fault }` for each: a snippet is skipped if it needs a newer JDK, and `fault` is
 * null or a message that names a field and its value.
 */
export async function checkSnippets(snippets, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const input = JSON.stringify({ timeoutMs, tasks: snippets.map(createSnippetTask) });
  const results = JSON.parse(await runJavaMain(MAIN_CLASS, { input }));
  return results.map((result, index) => ({
    isSkipped: result.isSkipped ?? false,
    fault: findFault(snippets[index], result),
  }));
}
