import { checkSnippets } from '../checkSnippets.js';

const PASSED = { isSkipped: false, fault: null };

it.each([
  ['statements with an implicit import', { form: 'statements', code: 'List.of(1);' }],
  ['class members', { form: 'members', code: 'int getCount() { return 1; } // comment' }],
  ['a whole file', { form: 'file', code: 'record Point(int x) {}' }],
  ['a module declaration', { form: 'file', code: 'module shop { exports shop.api; }' }],
  ['Spring members with unknown types', { form: 'spring', code: '@Service class Orders {}' }],
  ['Spring statements with unknown names', { form: 'spring-statements', code: 'client.get();' }],
  ['a throw that is never run', { form: 'statements', code: 'throw new Exception();' }],
  ['non-ASCII output', { form: 'statements', code: 'System.out.println("é€");', output: 'é€' }],
])('passes %s', async (_description, snippet) => {
  expect(await checkSnippets([snippet])).toEqual([PASSED]);
});

it.each([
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
])('reports %s', async (_description, snippet, expectedFault) => {
  const [{ fault }] = await checkSnippets([snippet]);

  expect(fault).toContain(expectedFault);
});

it('reports a snippet that never returns', async () => {
  const snippet = { form: 'statements', code: 'Thread.currentThread().join();', output: '' };

  const [{ fault }] = await checkSnippets([snippet], 50);

  expect(fault).toContain('code: Exceeded the timeout of 50 ms');
});

it('skips a snippet that needs a newer JDK', async () => {
  const snippet = { form: 'statements', minJavaVersion: 999, code: 'future syntax' };

  expect(await checkSnippets([snippet])).toEqual([{ isSkipped: true, fault: null }]);
});

it('keeps the classes and output of each snippet separate', async () => {
  const results = await checkSnippets([
    { form: 'statements', code: 'System.out.println(1);', output: '1' },
    { form: 'statements', code: 'System.out.println(2);', output: '2' },
  ]);

  expect(results).toEqual([PASSED, PASSED]);
});
