import { z } from 'zod';

export const textSchema = z.string().trim().min(1);
const singleLineSchema = textSchema.regex(/^.+$/, 'Expected a single line');

const testSchema = z
  .strictObject({
    input: z.record(z.string(), z.json()).optional(),
    calls: z
      .array(z.tuple([z.string()], z.json()))
      .min(2)
      .optional(),
    expected: z.json(),
    example: z.boolean().default(false),
    trace: z.boolean().default(false),
  })
  .refine(
    (test) => (test.input === undefined) !== (test.calls === undefined),
    'Expected exactly one of input and calls',
  );

const judgeSchema = z.strictObject({
  resultParameter: singleLineSchema.optional(),
  comparator: z.enum(['exact', 'unordered', 'unorderedDeep']).default('exact'),
  driver: textSchema.optional(),
});

const indexVariableSchema = z.union([
  singleLineSchema,
  z.tuple([singleLineSchema, singleLineSchema]),
]);

/** The shape of content/problems/<id>.yaml. Counts and lengths are checked in ../rules/. */
export const problemSchema = z.strictObject({
  statement: textSchema,
  code: textSchema,
  blanks: z
    .array(
      z.strictObject({ id: singleLineSchema, answer: singleLineSchema, explanation: textSchema }),
    )
    .min(1),
  distractors: z.array(singleLineSchema),
  approach: z.strictObject({
    question: textSchema,
    concept: textSchema,
    steps: z.array(textSchema),
    timeComplexity: singleLineSchema,
    spaceComplexity: singleLineSchema,
  }),
  judge: judgeSchema.prefault({}),
  tests: z.array(testSchema).min(1),
  trace: z.strictObject({ indexes: z.record(z.string(), z.array(indexVariableSchema)) }).optional(),
});
