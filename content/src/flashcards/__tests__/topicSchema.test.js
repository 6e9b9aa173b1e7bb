import { topicSchema } from '../topicSchema.js';
import { createCard } from './createCard.js';

function getMessages(cardFields) {
  const result = topicSchema.safeParse({ topic: 'Streams', cards: [createCard(cardFields)] });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

function getSnippetMessages(snippetFields) {
  return getMessages({ snippet: { form: 'statements', code: 'int count;', ...snippetFields } });
}

describe('a card', () => {
  it.each([
    ['a body of 120 words', { body: 'word '.repeat(120) }],
    ['asterisks inside inline code', { body: 'The pattern `/api/**` matches **every** path.' }],
    ['no snippet', { snippet: undefined }],
  ])('is accepted with %s', (_description, cardFields) => {
    expect(getMessages(cardFields)).toEqual([]);
  });

  it.each([
    ['a body of 121 words', { body: 'word '.repeat(121) }, 'at most 120 words'],
    ['unclosed bold', { body: 'A **stream is lazy.' }, 'to close in its paragraph'],
    ['unclosed inline code', { body: 'Call `map() first.' }, 'to close in its paragraph'],
    ['an id in camel case', { id: 'flatMap' }, 'kebab-case'],
    ['an unknown kind', { kind: 'trivia' }, 'Invalid option'],
    ['a blank source', { source: ' ' }, 'Too small'],
    ['a misspelled field', { snipet: {} }, 'Unrecognized key: "snipet"'],
  ])('is rejected with %s', (_description, cardFields, expectedMessage) => {
    expect(getMessages(cardFields)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});

describe('a snippet', () => {
  it.each([
    ['9 lines', { code: 'count++;\n'.repeat(9) }],
    ['36 columns', { code: 'x'.repeat(36) }],
    ['its output in comments', { code: '// true\n// false\n', output: 'true\nfalse\n' }],
  ])('is accepted with %s', (_description, snippetFields) => {
    expect(getSnippetMessages(snippetFields)).toEqual([]);
  });

  it.each([
    ['10 lines', { code: 'count++;\n'.repeat(10) }, 'at most 9 lines'],
    ['37 columns', { code: 'x'.repeat(37) }, 'at most 36 columns, received 37'],
    ['a print but no output', { code: 'System.out.println(1);' }, 'because "code" prints'],
    ['an output that is never run', { form: 'members', output: '' }, 'Expected no "output"'],
    ['an output that no comment states', { code: 'print(7);', output: '7' }, 'in the comments'],
    ['swapped output comments', { code: '// false\n// true', output: 'true\nfalse' }, 'in order'],
    ['a Java version that the body omits', { minJavaVersion: 21 }, 'Expected "body" to name'],
  ])('is rejected with %s', (_description, snippetFields, expectedMessage) => {
    expect(getSnippetMessages(snippetFields)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
