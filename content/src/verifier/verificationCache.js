import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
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

/** Returns the JSON value cached at `filePath`, or caches the result of `computeValue` there. */
export async function readThroughCache(filePath, computeValue) {
  if (existsSync(filePath)) return JSON.parse(await readFile(filePath, 'utf8'));

  const value = await computeValue();
  // The rename is atomic, so a concurrent build never reads a partial file.
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(value));
  await rename(temporaryPath, filePath);
  return value;
}
