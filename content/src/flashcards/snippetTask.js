export const BASE_JAVA_VERSION = 17;
export const SNIPPET_FORMS = ['statements', 'members', 'spring', 'spring-statements', 'file'];

const IMPORTED_PACKAGES = [
  'java.io',
  'java.lang.annotation',
  'java.lang.management',
  'java.lang.ref',
  'java.lang.reflect',
  'java.math',
  'java.nio.charset',
  'java.nio.file',
  'java.time',
  'java.util',
  'java.util.concurrent',
  'java.util.concurrent.atomic',
  'java.util.concurrent.locks',
  'java.util.function',
  'java.util.stream',
];
const IMPORTS = IMPORTED_PACKAGES.map((packageName) => `import ${packageName}.*;`).join(' ');
const MODULE_DECLARATION_PATTERN = /^(open )?module /m;

// Every prefix stays on the first line, so javac's line numbers are those of `code`.
function createSource({ form, code }) {
  if (form === 'file') return `${IMPORTS} ${code}`;
  if (form === 'members' || form === 'spring') return `${IMPORTS} class Snippet { ${code}\n}`;
  return `${IMPORTS} public class Snippet { public static void run() throws Throwable { ${code}\n} }`;
}

// Spring is not on the class path, and a module's exported packages do not exist.
function getAction({ form, code, output }) {
  if (form.startsWith('spring') || MODULE_DECLARATION_PATTERN.test(code)) return 'parse';
  return output === undefined ? 'compile' : 'run';
}

/**
 * Returns the task that SnippetCheckerMain performs for `snippet`: its `action` (parse, compile or
 * run), the `javaVersion` to compile for, and the `source` of a whole compilation unit.
 */
export function createSnippetTask(snippet) {
  return {
    action: getAction(snippet),
    javaVersion: snippet.minJavaVersion ?? BASE_JAVA_VERSION,
    source: createSource(snippet),
  };
}
