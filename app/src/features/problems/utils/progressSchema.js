import { z } from 'zod/v3';

const countSchema = z.number().int().nonnegative();

export const progressSchema = z.object({
  problemId: z.string(),
  status: z.enum(['not_started', 'in_progress', 'solved']),
  filled: z.record(z.string().nullable()),
  attempts: countSchema,
  solvedAt: z.string().datetime().nullable(),
  poolOrder: z.array(z.string()),
  round: z.object({
    kind: z.enum(['first', 'review', 'practice']),
    checkCount: countSchema,
    isAssisted: z.boolean(),
    isFinished: z.boolean(),
  }),
  hasStar: z.boolean(),
  review: z.object({ firstTryCount: countSchema, dueDate: z.string().date() }).nullable(),
});
