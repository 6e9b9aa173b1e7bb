import path from 'node:path';

import { hashFiles, hashText } from './fileHashes.js';
import { buildFlashcards } from './flashcards/buildFlashcards.js';
import { getJavaVersion } from './javaRunner.js';
import { CACHE_DIRECTORY, CONTENT_DIRECTORY } from './paths.js';
import { readThroughCache } from './verifier/verificationCache.js';

// The cards, the JavaScript and Java that check them, and the shared modules that those use.
const SOURCE_FILE_PATTERN = /(^|\/)flashcards\/[\w-]+\.\w+$|^src\/(javaRunner|loadSource)\.js$/;

/** Returns the result of buildFlashcards, cached by the JDK version and the hash of its sources. */
export async function getCachedFlashcards() {
  const sourceHash = await hashFiles(CONTENT_DIRECTORY, SOURCE_FILE_PATTERN);
  const fileName = `${hashText(sourceHash + (await getJavaVersion()))}.json`;
  return readThroughCache(path.join(CACHE_DIRECTORY, 'flashcards', fileName), buildFlashcards);
}
