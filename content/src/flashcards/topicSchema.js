import { z } from 'zod';

import { BASE_JAVA_VERSION, SNIPPET_FORMS } from './snippetTask.js';

const CARD_KINDS = ['concept', 'comparison', 'internals'];
const MAX_WORD_COUNT = 120;
const MAX_LINE_COUNT = 9;
const MAX_COLUMN_COUNT = 36;
const PRINT_PATTERN = /System\.out|IO\.print/;

function hasPairedMarks(body) {
  const prose = body.replaceAll(/`[^`\n]+`/g, 'code').replaceAll(/\*\*.+?\*\*/g, 'bold');
  return !/`|\*\*/.test(prose);
}

// Learners see only the comments, so the verified output must appear in them.
function isOutputInComments({ code, output = '' }) {
  let commentText = (code.match(/\/\/.*/g) ?? []).join('\n');
  for (const outputLine of output.split('\n')) {
    const index = commentText.indexOf(outputLine);
    if (index === -1) return false;
    commentText = commentText.slice(index + outputLine.length);
  }
  return true;
}

function hasRequiredOutput({ form, code, output }) {
  return form !== 'statements' || output !== undefined || !PRINT_PATTERN.test(code);
}

function isJavaVersionInBody({ body, snippet }) {
  return !snippet?.minJavaVersion || body.includes(String(snippet.minJavaVersion));
}

const textSchema = z.string().trim().min(1);
const blockSchema = z.string().overwrite((text) => text.trimEnd());

const codeSchema = blockSchema
  .min(1)
  .refine((code) => code.split('\n').length <= MAX_LINE_COUNT, {
    error: `Expected at most ${MAX_LINE_COUNT} lines`,
  })
  .superRefine((code, context) => {
    for (const line of code.split('\n').filter(({ length }) => length > MAX_COLUMN_COUNT)) {
      const message = `Expected at most ${MAX_COLUMN_COUNT} columns, received ${line.length}`;
      context.addIssue({ code: 'custom', message, input: line });
    }
  });

const snippetSchema = z
  .strictObject({
    form: z.enum(SNIPPET_FORMS),
    minJavaVersion: z.int().gt(BASE_JAVA_VERSION).optional(),
    code: codeSchema,
    output: blockSchema.optional(),
  })
  .refine(({ form, output }) => form === 'statements' || output === undefined, {
    error: 'Expected no "output", because only the form "statements" is run',
  })
  .refine(hasRequiredOutput, { error: 'Expected "output", because "code" prints' })
  .refine(isOutputInComments, {
    error: 'Expected the lines of "output", in order, in the comments of "code"',
  });

const cardSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, { error: 'Expected kebab-case' }),
    title: textSchema,
    kind: z.enum(CARD_KINDS),
    body: textSchema
      .refine((body) => body.split(/\s+/).length <= MAX_WORD_COUNT, {
        error: `Expected at most ${MAX_WORD_COUNT} words`,
      })
      .refine(hasPairedMarks, { error: 'Expected every ` and ** to close in its paragraph' }),
    snippet: snippetSchema.optional(),
    source: textSchema,
  })
  .refine(isJavaVersionInBody, { error: 'Expected "body" to name "snippet.minJavaVersion"' });

/** The schema of one file in content/flashcards/, with the limits that apply to a single card. */
export const topicSchema = z.strictObject({ topic: textSchema, cards: z.array(cardSchema).min(1) });
