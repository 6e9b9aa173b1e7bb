import { z } from 'zod';

import { textSchema } from './problemSchema.js';

/** The shape of content/syllabus.json. */
export const syllabusSchema = z.array(
  z.strictObject({
    id: textSchema,
    day: z.int().positive(),
    topic: textSchema,
    difficulty: z.enum(['easy', 'medium', 'hard']),
    title: textSchema,
    signature: textSchema,
  }),
);
