import { jest } from '@jest/globals';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import { buildFlashcards } from '../buildFlashcards.js';
import { createCard } from './createCard.js';

let sourceDirectory;

beforeEach(async () => {
  sourceDirectory = await mkdtemp(path.join(tmpdir(), 'refill-flashcards-'));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await rm(sourceDirectory, { recursive: true });
});

async function writeTopic(topic, cardFieldsList) {
  const filePath = path.join(sourceDirectory, `${topic.toLowerCase()}.yaml`);
  await writeFile(filePath, stringify({ topic, cards: cardFieldsList.map(createCard) }));
  return filePath;
}

const THREE_OF_FIVE_WITH_SNIPPET = [
  { id: 'a', snippet: undefined },
  { id: 'b', snippet: undefined },
  { id: 'c' },
  { id: 'd' },
  { id: 'e' },
];

it('returns a record with only the fields that the app uses', async () => {
  const filePath = await writeTopic('JVM', [{}]);

  expect(await buildFlashcards([filePath])).toEqual([
    {
      id: 'local-variables',
      title: 'Local variables',
      body: 'A local variable belongs to one call.',
      code: 'int count = 1;',
      topic: 'JVM',
      kind: 'concept',
    },
  ]);
});

it('keeps the order of the files and of their cards', async () => {
  const streamsPath = await writeTopic('Streams', [{ id: 'map' }, { id: 'filter' }]);
  const jvmPath = await writeTopic('JVM', [{ id: 'heap' }]);

  const records = await buildFlashcards([streamsPath, jvmPath]);

  expect(records.map(({ id }) => id)).toEqual(['map', 'filter', 'heap']);
});

it('sets code to null for a card without a snippet', async () => {
  const filePath = await writeTopic('JVM', THREE_OF_FIVE_WITH_SNIPPET);

  const [record] = await buildFlashcards([filePath]);

  expect(record.code).toBeNull();
});

it('rejects fewer than 60% of cards with a snippet', async () => {
  const filePath = await writeTopic('JVM', [{ id: 'heap' }, { id: 'stack', snippet: undefined }]);

  await expect(buildFlashcards([filePath])).rejects.toThrow('60% of the cards (value: 1 of 2)');
});

it('names both files of a duplicate id', async () => {
  const streamsPath = await writeTopic('Streams', [{ id: 'heap' }]);
  const jvmPath = await writeTopic('JVM', [{ id: 'heap' }]);

  await expect(buildFlashcards([streamsPath, jvmPath])).rejects.toThrow(
    /jvm\.yaml: cards\[0\]\.id: Duplicate of .*streams\.yaml: cards\[0\] \(value: "heap"\)/,
  );
});

it('names the file, field and line that exceed the column limit', async () => {
  const code = 'int size;\nString description = "a longer line";';
  const filePath = await writeTopic('JVM', [{ snippet: { form: 'statements', code } }]);

  await expect(buildFlashcards([filePath])).rejects.toThrow(
    'jvm.yaml: cards[0].snippet.code: Expected at most 36 columns, received 37 (value: "String description',
  );
});

it('names the file, field and value of a wrong output', async () => {
  const snippet = { form: 'statements', code: 'System.out.println(1 + 1); // 3', output: '3\n' };
  const filePath = await writeTopic('JVM', [...THREE_OF_FIVE_WITH_SNIPPET, { snippet }]);

  await expect(buildFlashcards([filePath])).rejects.toThrow(
    'jvm.yaml: cards[5].snippet.output: The code printed "2" (value: "3")',
  );
});

it('reports how many snippets it skipped', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const snippet = { form: 'statements', minJavaVersion: 999, code: 'future syntax' };
  const filePath = await writeTopic('JVM', [{ id: 'heap' }, { body: 'Needs Java 999.', snippet }]);

  await buildFlashcards([filePath]);

  expect(warnSpy).toHaveBeenCalledWith(
    'Flashcards: skipped 1 of 2 snippets, which need a newer JDK.',
  );
});
