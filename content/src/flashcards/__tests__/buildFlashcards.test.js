import path from 'node:path';
import { stringify } from 'yaml';

import { createDirectory } from '../../__tests__/fixtures.js';
import { buildFlashcards } from '../buildFlashcards.js';
import { createCard } from './createCard.js';

async function writeTopic(topic, cardFieldsList) {
  const fileName = `${topic.toLowerCase()}.yaml`;
  const yaml = stringify({ topic, cards: cardFieldsList.map(createCard) });
  return path.join(await createDirectory({ [fileName]: yaml }), fileName);
}

describe('with a snippet on exactly 60% of the cards', () => {
  let result;

  beforeAll(async () => {
    const newerJdkSnippet = { form: 'statements', minJavaVersion: 999, code: 'future syntax' };
    const streamsPath = await writeTopic('Streams', [
      { id: 'map', snippet: undefined },
      { id: 'filter', snippet: undefined },
    ]);
    const jvmPath = await writeTopic('JVM', [
      { id: 'local-variables' },
      { id: 'heap' },
      { id: 'stack', body: 'Needs Java 999.', snippet: newerJdkSnippet },
    ]);
    result = await buildFlashcards([streamsPath, jvmPath]);
  });

  it('returns a record with only the fields that the app uses', () => {
    expect(result.records).toContainEqual({
      id: 'local-variables',
      title: 'Local variables',
      body: 'A local variable belongs to one call.',
      code: 'int count = 1;',
      topic: 'JVM',
      kind: 'concept',
    });
  });

  it('keeps the order of the files and of their cards', () => {
    const ids = result.records.map(({ id }) => id);

    expect(ids).toEqual(['map', 'filter', 'local-variables', 'heap', 'stack']);
  });

  it('sets code to null for a card without a snippet', () => {
    expect(result.records[0]).toMatchObject({ id: 'map', code: null });
  });

  it('counts the snippets that need a newer JDK', () => {
    expect(result.skippedCount).toBe(1);
  });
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
  const filePath = await writeTopic('JVM', [
    { id: 'heap', snippet: undefined },
    { id: 'stack' },
    { snippet },
  ]);

  await expect(buildFlashcards([filePath])).rejects.toThrow(
    'jvm.yaml: cards[2].snippet.output: The code printed "2" (value: "3")',
  );
});
