import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { listFiles } from './listFiles.js';

/** Returns the SHA-256 of `text` in hexadecimal. */
export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

/**
 * Returns one hash of the paths and contents of the files under `directory` that match `pattern`.
 * Line endings are normalized, because Git may check files out with CRLF.
 */
export async function hashFiles(directory, pattern) {
  const entries = [];
  for (const relativePath of await listFiles(directory, pattern)) {
    const text = await readFile(path.join(directory, relativePath), 'utf8');
    entries.push([relativePath, text.replaceAll('\r\n', '\n')]);
  }
  return hashText(JSON.stringify(entries));
}
