import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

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
