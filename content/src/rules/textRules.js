import { containsAnswer } from '@refill/server/src/services/leakFilter.js';

import { checkRange } from './checkRange.js';
import { getVisibleSegments } from '../problems/template.js';

const STATEMENT_LENGTH = { min: 20, max: 55, unit: 'words' };
const STEP_COUNT = { min: 3, max: 6, unit: 'steps' };
const COMPLEXITY_LENGTH = { max: 16, unit: 'characters' };
const SENTENCE_BOUNDARY = /(?<=[.?!])\s+/;

function getAnswerFreeTexts({ statement, approach }) {
  const { steps, ...otherFields } = approach;
  return [
    { field: 'statement', text: statement },
    ...Object.entries(otherFields).map(([key, text]) => ({ field: `approach.${key}`, text })),
    ...steps.map((text, index) => ({ field: `approach.steps[${index}]`, text })),
  ];
}

/** Checks that no answer of `problem` occurs in its statement, its approach or its visible code. */
export function checkAnswerLeaks(problem) {
  const codeSegments = getVisibleSegments(problem.code).map((text) => ({ field: 'code', text }));
  const faults = [...getAnswerFreeTexts(problem), ...codeSegments].flatMap(({ field, text }) =>
    problem.blanks
      .filter(({ answer }) => containsAnswer(text, answer))
      .map(({ id, answer }) => `${field}: contains the answer "${answer}" of ${id}`),
  );
  return [...new Set(faults)];
}

/** Checks that `statement` and `approach` fit a phone screen. */
export function checkTextLengths({ statement, approach }) {
  return [
    ...checkRange('statement', statement.split(/\s+/).length, STATEMENT_LENGTH),
    ...checkRange('approach.steps', approach.steps.length, STEP_COUNT),
    ...checkRange('approach.timeComplexity', approach.timeComplexity.length, COMPLEXITY_LENGTH),
    ...checkRange('approach.spaceComplexity', approach.spaceComplexity.length, COMPLEXITY_LENGTH),
  ];
}

function getSentences({ statement, approach, blanks }) {
  const explanations = blanks.map((blank) => blank.explanation);
  return [statement, approach.question, approach.concept, ...approach.steps, ...explanations]
    .flatMap((text) => text.split(SENTENCE_BOUNDARY))
    .map((sentence) =>
      sentence
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(/[.?!]$/, ''),
    );
}

/** Checks that no sentence of `problem` occurs in another element of `allProblems`. */
export function checkRepeatedSentences(problem, allProblems) {
  const sentences = new Set(getSentences(problem));
  return allProblems
    .filter((other) => other.id !== problem.id)
    .flatMap((other) =>
      getSentences(other)
        .filter((sentence) => sentences.has(sentence))
        .map((sentence) => `sentence "${sentence}": also occurs in ${other.id}`),
    );
}
