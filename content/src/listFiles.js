import { readdir } from 'node:fs/promises';
import path from 'node:path';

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
