import { searchCards } from '../../services/cardCatalog';
import { createSearchEntry, getExcerpt, searchEntries, splitAtMatches } from '../search';
import { parseQuery } from '../searchQuery';

function searchTitles(query) {
  return searchCards(parseQuery(query)).map((card) => card.title);
}

function createCard(fields) {
  return { title: 'Title', topic: 'Topic', kind: 'concept', body: 'Body.', ...fields };
}

function searchIds(cardFields, query) {
  const entries = cardFields.map(createCard).map(createSearchEntry);
  return searchEntries(entries, parseQuery(query)).map((card) => card.id);
}

describe('searching the bundled cards', () => {
  it.each([
    ['Bean', '@Component vs @Bean'],
    ['@Bean', '@Component vs @Bean'],
    ['hash map', 'How HashMap stores and finds a key'],
    ['hashmap', 'How HashMap stores and finds a key'],
    ['component bean', '@Component vs @Bean'],
    ['garbage collection', 'How the garbage collector finds unreachable objects'],
    ['deadlocks', 'Deadlock and how to prevent it'],
    ['what is a bean?', 'Bean scopes'],
    ['difference between hashmap and hashtable', 'HashMap vs Hashtable'],
    ['hashmap vs. hashtable', 'HashMap vs Hashtable'],
    ['? extends', '? extends T vs ? super T'],
    ['==', '== vs equals()'],
    ['equals(', '== vs equals()'],
  ])('lists for "%s" the card "%s" among the first five', (query, expectedTitle) => {
    expect(searchTitles(query).slice(0, 5)).toContain(expectedTitle);
  });

  it('ignores case and extra spaces', () => {
    expect(searchTitles('  COMPONENT   bEaN ')[0]).toBe('@Component vs @Bean');
  });

  it.each(['', ' \t '])('finds nothing for the empty query %j', (query) => {
    expect(searchTitles(query)).toEqual([]);
  });

  it.each(['.*', '[a-z]', '\\w', '((('])('takes the symbols of %s literally', (query) => {
    expect(searchTitles(query)).toEqual([]);
  });
});

describe('searchEntries', () => {
  it('needs every term', () => {
    const cards = [
      { id: 'one', body: 'A lock.' },
      { id: 'both', title: 'Thread', body: 'A lock.' },
    ];

    expect(searchIds(cards, 'lock thread')).toEqual(['both']);
  });

  it('ranks a title match over a topic match over a body match', () => {
    const cards = [
      { id: 'body', body: 'A stream.' },
      { id: 'topic', topic: 'Streams' },
      { id: 'title', title: 'Parallel streams' },
    ];

    expect(searchIds(cards, 'stream')).toEqual(['title', 'topic', 'body']);
  });

  it.each(['Optimistic locking', 'The ReentrantLock'])(
    'ranks "%s" over a match inside a word',
    (title) => {
      const cards = [
        { id: 'inside', title: 'Text blocks' },
        { id: 'start', title },
      ];

      expect(searchIds(cards, 'lock')).toEqual(['start', 'inside']);
    },
  );

  it.each([
    ['internals', ['card']],
    ['intern', []],
  ])('matches the kind "internals" with the query "%s" as %j', (query, expectedIds) => {
    expect(searchIds([{ id: 'card', kind: 'internals' }], query)).toEqual(expectedIds);
  });

  it.each(['**', '`'])('does not match the Markdown mark %s', (query) => {
    expect(searchIds([{ id: 'marked', body: '**Bold** and `code`.' }], query)).toEqual([]);
  });

  it('matches a straight apostrophe with the curly one of a phone keyboard', () => {
    expect(searchIds([{ id: 'straight', body: "It can't." }], 'can’t')).toEqual(['straight']);
  });
});

describe('getExcerpt', () => {
  const card = createCard({
    title: 'Locks',
    body: 'A **monitor** admits one thread at a time.\n\nOthers wait on `locks` in a queue.',
  });

  it('starts with the body when the title has every term', () => {
    expect(getExcerpt(card, ['locks'])).toBe(
      'A monitor admits one thread at a time. Others wait on locks in a queue.',
    );
  });

  it('starts a few whole words before a term that only the body has', () => {
    expect(getExcerpt(card, ['locks', 'queue'])).toBe('…wait on locks in a queue.');
  });
});

describe('splitAtMatches', () => {
  it('marks each occurrence and keeps its case', () => {
    expect(splitAtMatches('Bean or bean', ['bean'])).toEqual([
      { text: 'Bean', isMatch: true },
      { text: ' or ', isMatch: false },
      { text: 'bean', isMatch: true },
    ]);
  });

  it('takes symbols literally', () => {
    expect(splitAtMatches('equals()', ['equals('])).toEqual([
      { text: 'equals(', isMatch: true },
      { text: ')', isMatch: false },
    ]);
  });

  it('prefers the longer of two terms that start together', () => {
    expect(splitAtMatches('HashMap', ['hash', 'hashmap'])).toEqual([
      { text: 'HashMap', isMatch: true },
    ]);
  });
});
