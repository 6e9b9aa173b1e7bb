import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the SHA-256 of `text` in hexadecimal. */
export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

// Hidden entries are skipped, because a concurrent build adds and removes directories in .cache.
async function listVisibleFiles(directory, prefix = '') {
  const relativePaths = [];
  for (const entry of await readdir(path.join(directory, prefix), { withFileTypes: true })) {
    if (entry.name.startsWith('.')) continue;
    const relativePath = prefix + entry.name;
    if (entry.isDirectory()) {
      relativePaths.push(...(await listVisibleFiles(directory, `${relativePath}/`)));
    } else {
      relativePaths.push(relativePath);
    }
  }
  return relativePaths;
}

/** Returns the sorted, slash-separated relative paths under `directory` that match `pattern`. */
export async function listFiles(directory, pattern) {
  const relativePaths = await listVisibleFiles(directory);
  return relativePaths.filter((relativePath) => pattern.test(relativePath)).sort();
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
