import path from 'node:path';

import { hashFiles, hashText } from '../fileHashes.js';
import { CACHE_DIRECTORY, CONTENT_DIRECTORY } from '../paths.js';
import { readThroughCache } from '../readThroughCache.js';
import { buildFlashcards } from './buildFlashcards.js';
import { hashVerifier } from '../verifier/verificationCache.js';

// The cards and the JavaScript that checks them. hashVerifier covers the Java and the JDK version.
const SOURCE_FILE_PATTERN = /(^|\/)flashcards\/[\w-]+\.\w+$|^src\/loadSource\.js$/;

/**
 * Returns the `records` of buildFlashcards, cached by the JDK version and the hash of its sources.
 * Warns if any snippet was skipped.
 */
export async function getCachedFlashcards() {
  const sourceHash = await hashFiles(CONTENT_DIRECTORY, SOURCE_FILE_PATTERN);
  const fileName = `${hashText(sourceHash + (await hashVerifier()))}.json`;
  const cachePath = path.join(CACHE_DIRECTORY, 'flashcards', fileName);
  const { records, skippedCount } = await readThroughCache(cachePath, buildFlashcards);
  if (skippedCount > 0) {
    console.warn(`Flashcards: skipped ${skippedCount} of the snippets, which need a newer JDK.`);
  }
  return records;
}
