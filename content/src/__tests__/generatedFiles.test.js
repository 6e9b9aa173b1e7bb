import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { checkGeneratedFiles, hashSources, writeGeneratedFiles } from '../generatedFiles.js';
import { createDirectory } from './fixtures.js';

const SOURCE_PATHS = [
  'syllabus.json',
  'problems/array-sum.yaml',
  'flashcards/jvm.yaml',
  'java/refill/Main.java',
  'src/outcomes/compileReason.js',
  'server/services/leakFilter.js',
  'server/utils/normalizeMarkdown.js',
  'server/utils/tokenizeJava.js',
];
const TEST_PATH = 'src/__tests__/example.test.js';

let directories;
const resolvePath = (relativePath) => path.join(directories.contentDirectory, relativePath);

beforeEach(async () => {
  const files = [...SOURCE_PATHS, TEST_PATH].map((relativePath) => [relativePath, 'original\n']);
  const contentDirectory = await createDirectory(Object.fromEntries(files));
  directories = {
    contentDirectory,
    serverDirectory: path.join(contentDirectory, 'server'),
    outputDirectory: path.join(contentDirectory, 'output'),
  };
  const sourceHash = await hashSources(directories);
  await writeGeneratedFiles({ dataByFileName: { 'problems.json': [1] }, sourceHash }, directories);
});

it('accepts the files of the last build', async () => {
  expect(await checkGeneratedFiles(directories)).toEqual([]);
});

it.each([...SOURCE_PATHS, 'problems/added.yaml'])('detects a change to %s', async (sourcePath) => {
  await writeFile(resolvePath(sourcePath), 'changed\n');

  expect(await checkGeneratedFiles(directories)).toEqual([
    'the sources changed after the last build',
  ]);
});

it('ignores a change to a test', async () => {
  await writeFile(resolvePath(TEST_PATH), 'changed\n');

  expect(await checkGeneratedFiles(directories)).toEqual([]);
});

it('ignores CRLF line endings', async () => {
  await writeFile(resolvePath('syllabus.json'), 'original\r\n');

  expect(await checkGeneratedFiles(directories)).toEqual([]);
});

it('detects an edited generated file', async () => {
  await writeFile(resolvePath('output/problems.json'), '[2]');

  expect(await checkGeneratedFiles(directories)).toEqual([
    'problems.json was edited after the last build',
  ]);
});

it.each([
  ['output/problems.json', 'problems.json is missing'],
  ['manifest.json', 'manifest.json is missing'],
])('detects that %s is deleted', async (relativePath, expectedFault) => {
  await rm(resolvePath(relativePath));

  expect(await checkGeneratedFiles(directories)).toEqual([expectedFault]);
});
