import { HINT_LEVELS } from '../config/hintLevels.js';
import { normalizeCharacters } from '../utils/normalizeCharacters.js';
import { normalizeLatex, removeMathParentheses } from '../utils/normalizeLatex.js';
import { normalizeMarkdown } from '../utils/normalizeMarkdown.js';
import { tokenizeJava } from '../utils/tokenizeJava.js';

function getNormalizedTokens(text) {
  return tokenizeJava(normalizeMarkdown(normalizeLatex(normalizeCharacters(text))).toLowerCase());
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

function containsSequence(textTokens, answerTokens) {
  return textTokens.some(
    (token, index) => token === answerTokens[0] && matchesAtIndex(textTokens, answerTokens, index),
  );
}

/**
 * Returns whether `text` contains the Java token sequence of any of `answers`, regardless of
 * whitespace, letter case, Unicode operators and quotes, HTML entities, LaTeX and Markdown.
 */
export function containsAnyAnswer(text, answers) {
  // `\(` is a parenthesis in Markdown and a delimiter in LaTeX, so both forms are checked.
  const tokenLists = [...new Set([text, removeMathParentheses(text)])].map(getNormalizedTokens);
  return tokenLists.some((textTokens) =>
    answers.some((answer) => containsSequence(textTokens, getNormalizedTokens(answer))),
  );
}

/** Returns whether `text` contains `answer`, by the rules of `containsAnyAnswer`. */
export function containsAnswer(text, answer) {
  return containsAnyAnswer(text, [answer]);
}

/** Returns the answers of `problem` that a reply at `hintLevel` must not contain. */
export function getHiddenAnswers(problem, hintLevel) {
  return hintLevel < HINT_LEVELS.GUIDED_CODE ? problem.blanks.map(({ answer }) => answer) : [];
}
