import { z } from 'zod';

import { HINT_LEVELS } from '../config/hintLevels.js';
import { MAX_HISTORY_LENGTH, MAX_QUESTION_LENGTH } from '../config/limits.js';

const MAX_BLANK_COUNT = 10;

const requiredTextSchema = z.string().trim().min(1);

const blankSchema = z.strictObject({
  id: z.string().regex(/^b\d{1,2}$/),
  answer: requiredTextSchema,
  filledToken: z.string().trim().nullish(),
  explanation: requiredTextSchema.optional(),
});

const approachSchema = z.strictObject({
  question: requiredTextSchema,
  concept: requiredTextSchema,
  steps: z.array(requiredTextSchema).min(1),
  timeComplexity: requiredTextSchema,
  spaceComplexity: requiredTextSchema,
});

const problemSchema = z.strictObject({
  title: requiredTextSchema,
  statement: requiredTextSchema,
  codeTemplate: requiredTextSchema,
  blanks: z.array(blankSchema).min(1).max(MAX_BLANK_COUNT),
  approach: approachSchema.optional(),
});

const cardSchema = z.strictObject({
  title: requiredTextSchema,
  body: requiredTextSchema,
  code: z.string().nullish(),
});

const historyEntrySchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  text: requiredTextSchema,
});

const questionSchema = requiredTextSchema.refine(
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
    history: z.array(historyEntrySchema).max(MAX_HISTORY_LENGTH),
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
