import { findTargetBlank, getBlankNumber, getBlankStatus } from '../utils/blanks.js';

/** Returns the non-empty `lines` enclosed in a `tagName` element. */
export function formatSection(tagName, lines) {
  return [`<${tagName}>`, ...lines.filter(Boolean), `</${tagName}>`].join('\n');
}

/** Returns `code` as a Markdown code block of Java. */
export function formatCodeBlock(code) {
  return ['```java', code, '```'].join('\n');
}

function formatApproach({ question, concept, steps, timeComplexity, spaceComplexity }) {
  return [
    `Key question: ${question}`,
    `Concept: ${concept}`,
    ...steps.map((step, index) => `Step ${index + 1}: ${step}`),
    `Complexity: ${timeComplexity} time, ${spaceComplexity} space`,
  ].join('\n');
}

function formatAnswer(blank) {
  const line = `Answer of blank ${getBlankNumber(blank)}: \`${blank.answer}\``;
  return blank.explanation ? `${line}. ${blank.explanation}` : line;
}

function formatBlankStatus(blank) {
  const status = getBlankStatus(blank);
  const line = `Blank ${getBlankNumber(blank)}: ${status}`;
  return status === 'wrong' ? `${line}, holds \`${blank.filledToken}\`` : line;
}

/** Returns the prompt text for a problem: what is on screen, the reference and the attempt. */
export function formatProblem({ title, statement, codeTemplate, blanks, approach }) {
  const targetBlank = findTargetBlank(blanks);
  return [
    formatSection('problem', [title, statement, formatCodeBlock(codeTemplate)]),
    formatSection('reference', [approach && formatApproach(approach), ...blanks.map(formatAnswer)]),
    formatSection('attempt', [
      ...blanks.map(formatBlankStatus),
      `Target blank: ${targetBlank ? getBlankNumber(targetBlank) : 'none'}`,
    ]),
  ].join('\n\n');
}

/** Returns the prompt text for a flashcard. */
export function formatCard({ title, body, code }) {
  return formatSection('card', [title, body, code && formatCodeBlock(code)]);
}
