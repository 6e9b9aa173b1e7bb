import { z } from 'zod';

import { HINT_LEVELS } from '../config/hintLevels.js';
import { MAX_HISTORY_LENGTH, MAX_QUESTION_LENGTH } from '../config/limits.js';

const MAX_BLANK_COUNT = 10;

const requiredText = z.string().trim().min(1);

const blankSchema = z.strictObject({
  id: z.string().regex(/^b\d{1,2}$/),
  answer: requiredText,
  filledToken: z.string().trim().nullish(),
  explanation: requiredText.optional(),
});

const approachSchema = z.strictObject({
  question: requiredText,
  concept: requiredText,
  steps: z.array(requiredText).min(1),
  timeComplexity: requiredText,
  spaceComplexity: requiredText,
});

const problemSchema = z.strictObject({
  title: requiredText,
  statement: requiredText,
  codeTemplate: requiredText,
  blanks: z.array(blankSchema).min(1).max(MAX_BLANK_COUNT),
  approach: approachSchema.optional(),
});

const cardSchema = z.strictObject({
  title: requiredText,
  body: requiredText,
  code: z.string().nullish(),
});

const messageSchema = z.strictObject({ role: z.enum(['user', 'assistant']), text: requiredText });

const questionSchema = requiredText.refine(
  (question) => question.length <= MAX_QUESTION_LENGTH,
  `must have at most ${MAX_QUESTION_LENGTH} UTF-16 code units`,
);

export const hintRequestSchema = z.strictObject({
  installId: z.uuid(),
  level: z.int().min(HINT_LEVELS.NUDGE).max(HINT_LEVELS.GUIDED_CODE),
  problem: problemSchema,
});

export const chatRequestSchema = z
  .strictObject({
    installId: z.uuid(),
    question: questionSchema,
    history: z.array(messageSchema).max(MAX_HISTORY_LENGTH),
    card: cardSchema.optional(),
    problem: problemSchema.optional(),
    hintLevel: z.int().min(HINT_LEVELS.NONE).max(HINT_LEVELS.GUIDED_CODE).optional(),
  })
  .refine(
    ({ card, problem }) => (card === undefined) !== (problem === undefined),
    'Exactly one of card and problem is required',
  )
  .refine(({ problem, hintLevel }) => (problem === undefined) === (hintLevel === undefined), {
    path: ['hintLevel'],
    error: 'must be present with problem and absent with card',
  });
