import path from 'node:path';

import { hashFiles, hashText } from './fileHashes.js';
import { buildFlashcards } from './flashcards/buildFlashcards.js';
import { CACHE_DIRECTORY, CONTENT_DIRECTORY } from './paths.js';
import { hashVerifier, readThroughCache } from './verifier/verificationCache.js';

// The cards and the JavaScript that checks them. hashVerifier covers the Java and the JDK version.
const SOURCE_FILE_PATTERN = /(^|\/)flashcards\/[\w-]+\.\w+$|^src\/loadSource\.js$/;

/** Returns the result of buildFlashcards, cached by the JDK version and the hash of its sources. */
export async function getCachedFlashcards() {
  const sourceHash = await hashFiles(CONTENT_DIRECTORY, SOURCE_FILE_PATTERN);
  const fileName = `${hashText(sourceHash + (await hashVerifier()))}.json`;
  return readThroughCache(path.join(CACHE_DIRECTORY, 'flashcards', fileName), buildFlashcards);
}
