import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { hashFiles, hashText } from './fileHashes.js';
import { CONTENT_DIRECTORY, OUTPUT_DIRECTORY, SERVER_DIRECTORY } from './paths.js';

const MANIFEST_FILE_NAME = 'manifest.json';
const DEFAULT_DIRECTORIES = {
  contentDirectory: CONTENT_DIRECTORY,
  serverDirectory: SERVER_DIRECTORY,
  outputDirectory: OUTPUT_DIRECTORY,
};

// The build's own code is a source too, because it generates the outcomes.
const SOURCE_FILE_PATTERN =
  /^(?!.*__tests__)(build\.js|syllabus\.json|(problems|flashcards|java|src)\/.+\.(yaml|java|js))$/;

// The server's leak filter decides which compile errors keep their specific reason.
const LEAK_FILTER_FILE_PATTERN = /^(services\/leakFilter|utils\/(normalize\w+|tokenizeJava))\.js$/;

/**
 * Writes each value of `dataByFileName` as JSON into `outputDirectory`, and records the hashes of
 * those files and of their sources, `sourceHash`, in the manifest of `contentDirectory`.
 */
export async function writeGeneratedFiles(
  { dataByFileName, sourceHash },
  { contentDirectory, outputDirectory } = DEFAULT_DIRECTORIES,
) {
  await mkdir(outputDirectory, { recursive: true });
  const outputHashes = {};
  for (const [fileName, data] of Object.entries(dataByFileName)) {
    const json = JSON.stringify(data);
    await writeFile(path.join(outputDirectory, fileName), json);
    outputHashes[fileName] = hashText(json);
  }
  const manifest = JSON.stringify({ sourceHash, outputHashes }, null, 2);
  await writeFile(path.join(contentDirectory, MANIFEST_FILE_NAME), `${manifest}\n`);
}

/** Returns a hash of the build's sources in `contentDirectory` and `serverDirectory`. */
export async function hashSources({ contentDirectory, serverDirectory } = DEFAULT_DIRECTORIES) {
  const contentHash = await hashFiles(contentDirectory, SOURCE_FILE_PATTERN);
  const leakFilterHash = await hashFiles(serverDirectory, LEAK_FILTER_FILE_PATTERN);
  return hashText(contentHash + leakFilterHash);
}

/** Returns a fault if the sources changed since the last build, and one per missing or edited file. */
export async function checkGeneratedFiles(directories = DEFAULT_DIRECTORIES) {
  const { contentDirectory, outputDirectory } = directories;
  const manifestPath = path.join(contentDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) return [`${MANIFEST_FILE_NAME} is missing`];

  const { sourceHash, outputHashes } = JSON.parse(await readFile(manifestPath, 'utf8'));
  const faults = [];
  if (sourceHash !== (await hashSources(directories))) {
    faults.push('the sources changed after the last build');
  }
  for (const [fileName, outputHash] of Object.entries(outputHashes)) {
    const filePath = path.join(outputDirectory, fileName);
    if (!existsSync(filePath)) {
      faults.push(`${fileName} is missing`);
    } else if (hashText(await readFile(filePath, 'utf8')) !== outputHash) {
      faults.push(`${fileName} was edited after the last build`);
    }
  }
  return faults;
}
