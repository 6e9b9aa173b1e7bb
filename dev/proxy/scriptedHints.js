import { HINT_LEVELS } from '@refill/server/src/config/hintLevels.js';
import { formatCodeBlock } from '@refill/server/src/prompts/contextFormatters.js';
import { containsAnyAnswer, getHiddenAnswers } from '@refill/server/src/services/leakFilter.js';
import {
  findTargetBlank,
  getBlankNumber,
  getBlankStatus,
} from '@refill/server/src/utils/blanks.js';

/** Returns a sentence that points the learner at the first wrong or empty element of `blanks`. */
export function describeAttempt(blanks) {
  const targetBlank = findTargetBlank(blanks);
  if (!targetBlank) return 'Every blank is right. Now practice explaining why.';

  const label = `**blank ${getBlankNumber(targetBlank)}**`;
  if (getBlankStatus(targetBlank) === 'wrong') {
    return `Take another look at ${label}: that token doesn’t do what the line needs.`;
  }
  return targetBlank === blanks[0] ? `Start with ${label}.` : `Good so far. Next is ${label}.`;
}

/** Returns a code block of the line that holds `targetBlank` and the lines next to it. */
function formatExcerpt(codeTemplate, targetBlank) {
  const lines = codeTemplate.split('\n').filter((line) => line.trim());
  const lineIndex = lines.findIndex((line) => line.includes(`{{${targetBlank.id}}}`));
  const excerptLines = lines.slice(Math.max(0, lineIndex - 1), lineIndex + 2);
  const indentWidth = Math.min(...excerptLines.map((line) => line.search(/\S/)));
  const code = excerptLines.map((line) => line.slice(indentWidth)).join('\n');
  return formatCodeBlock(code.replace(/\{\{b(\d+)\}\}/g, '/* blank $1 */'));
}

function buildClosingQuestion(targetBlank) {
  if (!targetBlank) return 'How would you say that to an interviewer in one sentence?';

  const blankNumber = getBlankNumber(targetBlank);
  return getBlankStatus(targetBlank) === 'wrong'
    ? `Run the example by hand with your token in blank ${blankNumber}. Where does it go wrong?`
    : `Run the example by hand up to blank ${blankNumber}. What has to happen there?`;
}

function buildNudge({ blanks, approach }) {
  return [describeAttempt(blanks), approach?.question ?? 'What has to be true after that line?'];
}

function buildConceptHint({ codeTemplate, blanks, approach }, targetBlank) {
  return [
    approach?.concept,
    describeAttempt(blanks),
    targetBlank && formatExcerpt(codeTemplate, targetBlank),
    buildClosingQuestion(targetBlank),
  ];
}

function buildPseudocode({ blanks, approach }, targetBlank) {
  return [
    approach?.steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    describeAttempt(blanks),
    targetBlank?.explanation,
  ];
}

/** Returns a paragraph with the answer of `blank` and the reason for it. */
export function explainAnswer(blank) {
  const correction = getBlankStatus(blank) === 'wrong' ? `, not \`${blank.filledToken}\`` : '';
  const answerSentence = `**Blank ${getBlankNumber(blank)}** is \`${blank.answer}\`${correction}.`;
  return blank.explanation ? `${answerSentence} ${blank.explanation}` : answerSentence;
}

function buildGuidedCode({ blanks }) {
  return [describeAttempt(blanks), ...blanks.map(explainAnswer)];
}

const PARAGRAPH_BUILDERS = {
  [HINT_LEVELS.NUDGE]: buildNudge,
  [HINT_LEVELS.HINT]: buildConceptHint,
  [HINT_LEVELS.PSEUDOCODE]: buildPseudocode,
  [HINT_LEVELS.GUIDED_CODE]: buildGuidedCode,
};

/** Returns the hint of `level`, written from the approach and explanations of `problem`. */
export function buildScriptedHint({ level, problem }) {
  const hiddenAnswers = getHiddenAnswers(problem, level);
  const paragraphs = PARAGRAPH_BUILDERS[level](problem, findTargetBlank(problem.blanks));

  // An explanation may quote an answer, and is then left out below level 4.
  return paragraphs
    .filter((paragraph) => paragraph && !containsAnyAnswer(paragraph, hiddenAnswers))
    .join('\n\n');
}
