import { HINT_LEVELS } from '@refill/server/src/config/hintLevels.js';
import { formatCodeBlock } from '@refill/server/src/prompts/contextFormatters.js';
import { containsAnyAnswer, getHiddenAnswers } from '@refill/server/src/services/leakFilter.js';
import { getBlankNumber } from '@refill/server/src/utils/blanks.js';

import { findRelevantPassage } from './findRelevantPassage.js';
import { describeAttempt, explainAnswer } from './scriptedHints.js';

const SCRIPTED_NOTICE = 'This reply is scripted, because no AI model is connected.';
const EXAMPLE_REQUEST = /\b(?:example|code|show)/i;
const BLANK_REFERENCE = /\bblank #?(\d+)/i;

function buildCardParagraphs({ question, card }) {
  return [
    findRelevantPassage(card.body.split(/\n\s*\n/), question),
    card.code && EXAMPLE_REQUEST.test(question) && formatCodeBlock(card.code),
  ];
}

function describeComplexity({ timeComplexity, spaceComplexity }) {
  return `The time complexity is **${timeComplexity}**, with **${spaceComplexity}** space.`;
}

function describeBlank(blank, hintLevel) {
  if (hintLevel === HINT_LEVELS.GUIDED_CODE) return explainAnswer(blank);
  return blank.explanation && `**Blank ${getBlankNumber(blank)}**: ${blank.explanation}`;
}

function listPassages({ question, problem: { approach, blanks }, hintLevel }) {
  const blankNumber = Number(question.match(BLANK_REFERENCE)?.[1]);
  const namedBlank = blanks.find((blank) => getBlankNumber(blank) === blankNumber);
  if (namedBlank) return [describeBlank(namedBlank, hintLevel)];

  return [
    approach?.concept,
    approach && describeComplexity(approach),
    ...blanks.map((blank) => describeBlank(blank, hintLevel)),
  ];
}

function buildProblemParagraphs({ question, problem, hintLevel }) {
  const hiddenAnswers = getHiddenAnswers(problem, hintLevel);
  const passages = listPassages({ question, problem, hintLevel }).filter(
    (passage) => passage && !containsAnyAnswer(passage, hiddenAnswers),
  );

  return [findRelevantPassage(passages, question), describeAttempt(problem.blanks)];
}

/** Returns the point of the card or problem in `request` that is closest to its question. */
export function buildScriptedChatReply(request) {
  const paragraphs = request.card ? buildCardParagraphs(request) : buildProblemParagraphs(request);
  return [...paragraphs, SCRIPTED_NOTICE].filter(Boolean).join('\n\n');
}
