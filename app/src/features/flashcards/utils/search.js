import { getStem } from './searchQuery';

// More than two lines on a tablet, so that the row ends in an ellipsis.
const EXCERPT_LENGTH = 240;
const EXCERPT_CONTEXT_LENGTH = 24;

// A card body has only bold and inline code.
function getPlainBody(card) {
  return card.body.replace(/`|\*\*/g, '').replace(/\n+/g, ' ');
}

function getHeading(card) {
  return `${card.title} ${card.topic}`;
}

// Puts a space before each word, and before each part of a camelCase word.
function separateWords(text) {
  const camelCaseParts = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return ` ${text} ${camelCaseParts}`.replace(/\W/g, ' ');
}

/** Returns the lowercase text of `card` that `searchEntries` matches. */
export function createSearchEntry(card) {
  const fullText = `${getHeading(card)} ${getPlainBody(card)}`;
  return {
    card,
    kind: getStem(card.kind),
    title: card.title.toLowerCase(),
    heading: getHeading(card).toLowerCase(),
    fullText: fullText.toLowerCase(),
    words: separateWords(fullText).toLowerCase(),
  };
}

/**
 * Returns the cards of the `entries` that contain all of `terms`: by rank, then those in which
 * each term starts a word, then by shortest title.
 */
export function searchEntries(entries, terms) {
  if (terms.length === 0) return [];

  const stems = terms.map(getStem);
  return entries
    .filter(({ kind, fullText }) => stems.every((stem) => stem === kind || fullText.includes(stem)))
    .map((entry) => ({
      card: entry.card,
      isWordPrefixMatch: stems.every((stem) => entry.words.includes(` ${stem}`)),
      rank: getRank(entry, stems),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        second.isWordPrefixMatch - first.isWordPrefixMatch ||
        first.card.title.length - second.card.title.length,
    )
    .map(({ card }) => card);
}

function getRank({ title, heading }, terms) {
  if (terms.every((term) => title.includes(term))) return 0;
  if (terms.every((term) => heading.includes(term))) return 1;
  if (terms.some((term) => title.includes(term))) return 2;
  return 3;
}

/**
 * Returns the start of the body of `card` as plain text. If one of `terms` is not in the title or
 * topic, the excerpt starts a few words before that term.
 */
export function getExcerpt(card, terms) {
  const body = getPlainBody(card);
  const heading = getHeading(card).toLowerCase();
  const bodyTerm = terms.map(getStem).find((term) => !heading.includes(term));
  const matchIndex = bodyTerm ? body.toLowerCase().indexOf(bodyTerm) : 0;
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) return body.slice(0, EXCERPT_LENGTH);

  const context = body.slice(matchIndex - EXCERPT_CONTEXT_LENGTH, matchIndex).replace(/^\S* /, '');
  return `…${context}${body.slice(matchIndex, matchIndex + EXCERPT_LENGTH)}`;
}

/** Splits `text` into `{ text, isMatch }` spans at each occurrence of one of `terms`. */
export function splitAtMatches(text, terms) {
  if (terms.length === 0) return [{ text, isMatch: false }];

  const alternatives = [...terms, ...terms.map(getStem)]
    .sort((first, second) => second.length - first.length)
    .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));

  // With a capturing group, split puts the matches at the odd indexes.
  return text
    .split(new RegExp(`(${alternatives.join('|')})`, 'i'))
    .map((spanText, index) => ({ text: spanText, isMatch: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}
