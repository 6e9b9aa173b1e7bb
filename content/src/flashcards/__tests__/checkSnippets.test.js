import { checkSnippets } from '../checkSnippets.js';

const PASSED = { isSkipped: false, fault: null };

const VALID_CASES = [
  ['statements with an implicit import', { form: 'statements', code: 'List.of(1);' }],
  ['class members', { form: 'members', code: 'int getCount() { return 1; } // comment' }],
  ['a whole file', { form: 'file', code: 'record Point(int x) {}' }],
  ['a module declaration', { form: 'file', code: 'module shop { exports shop.api; }' }],
  ['Spring members with unknown types', { form: 'spring', code: '@Service class Orders {}' }],
  ['Spring statements with unknown names', { form: 'spring-statements', code: 'client.get();' }],
  ['a throw that is never run', { form: 'statements', code: 'throw new Exception();' }],
  ['non-ASCII output', { form: 'statements', code: 'System.out.println("é€");', output: 'é€' }],
];

const INVALID_CASES = [
  [
    'a type error with its line',
    { form: 'statements', code: 'int count;\ncount = "one";' },
    'code: Compile error on line 2',
  ],
  [
    'a syntax error in a Spring snippet',
    { form: 'spring', code: '@Bean Clock clock( {}' },
    'code: Compile error on line 1',
  ],
  [
    'a Java 21 API without minJavaVersion',
    { form: 'statements', code: 'List.of(1).getFirst();' },
    'code: Compile error on line 1',
  ],
  [
    'a wrong output',
    { form: 'statements', code: 'System.out.println(1 + 1);', output: '3' },
    'output: The code printed "2" (value: "3")',
  ],
  [
    'an exception',
    { form: 'statements', code: 'throw new IOException("closed");', output: '' },
    'code: Threw java.io.IOException: closed',
  ],
];

const NEWER_JDK_SNIPPET = { form: 'statements', minJavaVersion: 999, code: 'future syntax' };

const PRINTING_SNIPPETS = [
  { form: 'statements', code: 'System.out.println(1);', output: '1' },
  { form: 'statements', code: 'System.out.println(2);', output: '2' },
];

let resultBySnippet;

beforeAll(async () => {
  const caseSnippets = [...VALID_CASES, ...INVALID_CASES].map(([, snippet]) => snippet);
  const snippets = [...caseSnippets, NEWER_JDK_SNIPPET, ...PRINTING_SNIPPETS];
  const results = await checkSnippets(snippets);
  resultBySnippet = new Map(snippets.map((snippet, index) => [snippet, results[index]]));
});

it.each(VALID_CASES)('passes %s', (_description, snippet) => {
  expect(resultBySnippet.get(snippet)).toEqual(PASSED);
});

it.each(INVALID_CASES)('reports %s', (_description, snippet, expectedFault) => {
  expect(resultBySnippet.get(snippet).fault).toContain(expectedFault);
});

it('skips a snippet that needs a newer JDK', () => {
  expect(resultBySnippet.get(NEWER_JDK_SNIPPET)).toEqual({ isSkipped: true, fault: null });
});

it('keeps the classes and output of each snippet separate', () => {
  const results = PRINTING_SNIPPETS.map((snippet) => resultBySnippet.get(snippet));

  expect(results).toEqual([PASSED, PASSED]);
});

it('reports a snippet that never returns', async () => {
  const snippet = { form: 'statements', code: 'Thread.currentThread().join();', output: '' };

  const [{ fault }] = await checkSnippets([snippet], 50);

  expect(fault).toContain('code: Exceeded the timeout of 50 ms');
});
