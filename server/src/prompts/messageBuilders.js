import { formatCard, formatProblem, formatSection } from './contextFormatters.js';
import {
  BASE_INSTRUCTION,
  CARD_CHAT_INSTRUCTION,
  HIDDEN_ANSWERS_INSTRUCTION,
  HINT_INSTRUCTIONS,
  LEAK_RETRY_INSTRUCTION,
  PROBLEM_CHAT_INSTRUCTION,
  PROBLEM_INSTRUCTION,
  VISIBLE_ANSWERS_INSTRUCTION,
} from './instructions.js';
import { HINT_LEVELS } from '../config/hintLevels.js';

// Only constants go into the system message: all text in a request is client-supplied.
function buildSystemMessage(instructions) {
  return { role: 'system', content: [BASE_INSTRUCTION, ...instructions].join('\n\n') };
}

function getAnswerInstructions(hintLevel, { previousReplyLeaked }) {
  if (hintLevel === HINT_LEVELS.GUIDED_CODE) return [VISIBLE_ANSWERS_INSTRUCTION];
  if (previousReplyLeaked) return [HIDDEN_ANSWERS_INSTRUCTION, LEAK_RETRY_INSTRUCTION];
  return [HIDDEN_ANSWERS_INSTRUCTION];
}

/** Returns the chat completion messages that ask for the hint of `level` on `problem`. */
export function buildHintMessages({ level, problem }, options) {
  return [
    buildSystemMessage([
      PROBLEM_INSTRUCTION,
      HINT_INSTRUCTIONS[level],
      ...getAnswerInstructions(level, options),
    ]),
    { role: 'user', content: formatProblem(problem) },
  ];
}

/** Returns the chat completion messages for `question` about `card` or `problem`. */
export function buildChatMessages({ question, history, card, problem, hintLevel }, options) {
  const instructions = card
    ? [CARD_CHAT_INSTRUCTION]
    : [PROBLEM_INSTRUCTION, PROBLEM_CHAT_INSTRUCTION, ...getAnswerInstructions(hintLevel, options)];
  const context = card ? formatCard(card) : formatProblem(problem);

  return [
    buildSystemMessage(instructions),
    ...history.map(({ role, text }) => ({ role, content: text })),
    // One message holds both, because some chat templates reject consecutive user messages.
    { role: 'user', content: `${context}\n\n${formatSection('question', [question])}` },
  ];
}
