import path from 'node:path';

import { ContentError } from '../ContentError.js';
import { loadSource } from '../loadSource.js';
import { CONTENT_DIRECTORY } from '../paths.js';
import { checkSnippets } from './checkSnippets.js';
import { topicSchema } from './topicSchema.js';

const MIN_SNIPPET_PERCENTAGE = 60;

// In display order.
const TOPIC_FILE_PATHS = [
  'java-basics',
  'object-oriented-design',
  'collections',
  'exceptions',
  'streams',
  'concurrency',
  'jvm',
  'modern-java',
  'spring-core',
  'spring-boot',
  'spring-web',
  'spring-data',
].map((fileName) => path.join(CONTENT_DIRECTORY, 'flashcards', `${fileName}.yaml`));

async function loadCards(filePath) {
  const { topic, cards } = await loadSource(filePath, topicSchema);
  const displayPath = path.relative(process.cwd(), filePath);
  return cards.map((card, index) => ({
    ...card,
    topic,
    location: `${displayPath}: cards[${index}]`,
  }));
}

function assertUniqueIds(cards) {
  const locationsById = new Map();
  for (const { id, location } of cards) {
    if (locationsById.has(id)) {
      throw new ContentError(
        `${location}.id: Duplicate of ${locationsById.get(id)} (value: "${id}")`,
      );
    }
    locationsById.set(id, location);
  }
}

function assertSnippetPercentage(snippetCount, cardCount) {
  if (snippetCount * 100 < cardCount * MIN_SNIPPET_PERCENTAGE) {
    throw new ContentError(
      `Flashcards: Expected a snippet on at least ${MIN_SNIPPET_PERCENTAGE}% of the cards (value: ${snippetCount} of ${cardCount})`,
    );
  }
}

function assertValidSnippets(cards, snippetResults) {
  const faults = snippetResults.flatMap(({ fault }, index) =>
    fault ? [`${cards[index].location}.snippet.${fault}`] : [],
  );
  if (faults.length > 0) throw new ContentError(faults.join('\n'));
}

function createRecord({ id, title, body, snippet, topic, kind }) {
  return { id, title, body, code: snippet?.code ?? null, topic, kind };
}

/**
 * Checks the topic files at `filePaths` (by default, all of them), and returns their Flashcard
 * `records` and the `skippedCount` of snippets that need a newer JDK. Throws a ContentError naming
 * the file, field and value.
 */
export async function buildFlashcards(filePaths = TOPIC_FILE_PATHS) {
  const cards = (await Promise.all(filePaths.map(loadCards))).flat();
  const cardsWithSnippet = cards.filter(({ snippet }) => snippet);

  assertUniqueIds(cards);
  assertSnippetPercentage(cardsWithSnippet.length, cards.length);
  const snippetResults = await checkSnippets(cardsWithSnippet.map(({ snippet }) => snippet));
  assertValidSnippets(cardsWithSnippet, snippetResults);

  return {
    records: cards.map(createRecord),
    skippedCount: snippetResults.filter(({ isSkipped }) => isSkipped).length,
  };
}
