import { normalizeCharacters } from '../utils/normalizeCharacters.js';
import { normalizeMarkdown } from '../utils/normalizeMarkdown.js';
import { tokenizeJava } from '../utils/tokenizeJava.js';

function getNormalizedTokens(text) {
  return tokenizeJava(normalizeMarkdown(normalizeCharacters(text)).toLowerCase());
}

function matchesAtIndex(textTokens, answerTokens, startIndex) {
  let textIndex = startIndex;
  for (const answerToken of answerTokens) {
    // A `*` where the answer has none is Markdown emphasis.
    while (textTokens[textIndex] === '*' && answerToken !== '*') textIndex += 1;
    if (textTokens[textIndex] !== answerToken) return false;
    textIndex += 1;
  }
  return true;
}

/**
 * Returns whether `text` contains the Java token sequence of `answer`, regardless of whitespace,
 * letter case, Unicode operators and quotes, HTML entities, and Markdown marks and escapes.
 */
export function containsAnswer(text, answer) {
  const textTokens = getNormalizedTokens(text);
  const answerTokens = getNormalizedTokens(answer);
  return textTokens.some(
    (token, index) => token === answerTokens[0] && matchesAtIndex(textTokens, answerTokens, index),
  );
}
