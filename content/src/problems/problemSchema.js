import { z } from 'zod';

const text = z.string().trim().min(1);
const singleLine = text.regex(/^.+$/, 'Expected a single line');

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
  resultParameter: singleLine.optional(),
  comparator: z.enum(['exact', 'unordered', 'unorderedDeep']).default('exact'),
  driver: text.optional(),
});

const indexVariable = z.union([singleLine, z.tuple([singleLine, singleLine])]);

/** The shape of content/problems/<id>.yaml. Counts and lengths are checked in ../rules/. */
export const problemSchema = z.strictObject({
  statement: text,
  code: text,
  blanks: z.array(z.strictObject({ id: singleLine, answer: singleLine, explanation: text })).min(1),
  distractors: z.array(singleLine),
  approach: z.strictObject({
    question: text,
    concept: text,
    steps: z.array(text),
    timeComplexity: singleLine,
    spaceComplexity: singleLine,
  }),
  judge: judgeSchema.prefault({}),
  tests: z.array(testSchema).min(1),
  trace: z.strictObject({ indexes: z.record(z.string(), z.array(indexVariable)) }).optional(),
});
