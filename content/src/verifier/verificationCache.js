import path from 'node:path';

import { hashFiles, hashText } from '../fileHashes.js';
import { getJavaVersion } from '../javaRunner.js';
import { CONTENT_DIRECTORY, JAVA_DIRECTORY } from '../paths.js';

/** Returns a hash of the JDK version and of the source code that verifyPrograms depends on. */
export async function hashVerifier() {
  const parts = await Promise.all([
    getJavaVersion(),
    hashFiles(JAVA_DIRECTORY, /^refill\/(harness|json|model|verifier)\/\w+\.java$/),
    hashFiles(path.join(CONTENT_DIRECTORY, 'src'), /^((problems|verifier)\/\w+|javaRunner)\.js$/),
  ]);
  return hashText(parts.join());
}

/** Returns the cache key of `problem`. Prose is left out, so that editing it runs no program. */
export function getCacheKey({ signature, code, blanks, distractors, judge, tests }, verifierHash) {
  const answers = blanks.map(({ id, answer }) => [id, answer]);
  return hashText(
    JSON.stringify([verifierHash, signature, code, answers, distractors, judge, tests]),
  );
}
