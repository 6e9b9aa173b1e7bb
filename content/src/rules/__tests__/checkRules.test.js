import { createBlanks, createProblem, PROBLEM_SOURCE } from '../../__tests__/fixtures.js';
import { checkRules } from '../checkRules.js';

const { code, distractors, statement, tests } = PROBLEM_SOURCE;

const replaceCode = (search, replacement) => ({ code: code.replace(search, replacement) });
const replaceAnswer = (answer) => ({ blanks: createBlanks('i < nums.length', 'i++', answer) });
const addDistractors = (...tokens) => ({ distractors: [...distractors, ...tokens] });
const replaceFirstTest = (fields) => ({ tests: tests.with(0, { ...tests[0], ...fields }) });

it.each([
  ['a valid problem', {}],
  ['a renamed parameter', { signature: 'int sum(int[] a)' }],
  ['one answer for two blanks', replaceAnswer('i++')],
  ['a loop header of two lines', replaceCode('; {{b2}}', ';\n      {{b2}}')],
  [
    'a do-while loop',
    replaceCode('  return', '  do {\n    total--;\n  } while (false);\n  return'),
  ],
  [
    'an implicit default constructor',
    {
      signature: 'class Adder { Adder(); int sum(int[] nums); }',
      code: `class Adder {\n${code}\n}`,
    },
  ],
])('accepts %s', (_, overrides) => {
  expect(checkRules(createProblem(overrides), [])).toEqual([]);
});

it.each([
  ['code: blank ids [b1, b1, b3], expected [b1, b2, b3]', replaceCode('b2', 'b1')],
  ['blanks: 3 blanks in a medium problem, expected at least 4', { difficulty: 'medium' }],
  ['answer "index" of b3: 1 Java lexical tokens, expected at least 2', replaceAnswer('index')],
  ['answer "-1" of b3: is a bare literal', replaceAnswer('-1')],
  [`answer "'x'" of b3: is a bare literal`, replaceAnswer("'x'")],
  ['distractors: 2 distractors, expected at least 3', { distractors: ['i--', 'i += 2'] }],
  ['pool: 11 tokens, expected at most 10', addDistractors('a', 'b', 'c', 'd', 'e')],
  [`token "${'x'.repeat(25)}": 25 characters, expected at most 24`, addDistractors('x'.repeat(25))],
  ['distractor "i ++": duplicates another pool token', addDistractors('i ++')],
  ['code: does not declare "int sum(int[] nums)"', replaceCode('int sum', 'long sum')],
  ['code: does not declare "class Adder"', { signature: 'class Adder { int sum(int[] nums); }' }],
  [
    'code line 2 "int total = 0;": 54 columns, expected at most 52',
    replaceCode('  ', ' '.repeat(40)),
  ],
  [
    'code line 2 "int total = 0;": is not indented by a multiple of two spaces',
    replaceCode('  ', '   '),
  ],
  [
    'code line 1 "public int sum(int[] nums) {": has the public modifier',
    { code: `public ${code}` },
  ],
  ['code line 1 "import a.B;": belongs to the implicit wrapper', { code: `import a.B;\n${code}` }],
  [
    'code line 4: the loop body is not on its own line',
    replaceCode('{{b3}}', 'while (isOdd(i)) {{b3}}'),
  ],
  ['code: contains the answer "i++" of b2', replaceCode('return total', 'return i ++')],
  ['statement: contains the answer "i++" of b2', { statement: `${statement} Use \`i++\`.` }],
  ['approach.concept: contains the answer "i++" of b2', { approach: { concept: 'Use **I++**.' } }],
  [
    'approach.steps[1]: contains the answer "i++" of b2',
    { approach: { steps: ['A', 'i++', 'C'] } },
  ],
  ['statement: 3 words, expected at least 20', { statement: 'Add the numbers.' }],
  ['statement: 56 words, expected at most 55', { statement: Array(56).fill('word').join(' ') }],
  ['approach.steps: 2 steps, expected at least 3', { approach: { steps: ['A', 'B'] } }],
  [
    'approach.timeComplexity: 17 characters, expected at most 16',
    { approach: { timeComplexity: 'O(n) in all cases' } },
  ],
  ['tests: 7 distinct inputs, expected at least 8', replaceFirstTest({ input: { nums: [] } })],
  ['tests: 0 marked "example", expected at least 1', replaceFirstTest({ example: false })],
  ['tests: 0 marked "trace", expected at least 1', replaceFirstTest({ trace: false })],
])('reports %s', (expectedFault, overrides) => {
  expect(checkRules(createProblem(overrides), [])).toEqual([expectedFault]);
});

it('reports a sentence that occurs in another problem', () => {
  const problem = createProblem();
  const otherProblem = {
    id: 'array-mean',
    statement: 'Return the mean.',
    blanks: [],
    approach: { question: 'Why?', concept: 'Divide last. One running sum is enough.', steps: [] },
  };

  expect(checkRules(problem, [problem, otherProblem])).toEqual([
    'sentence "one running sum is enough": also occurs in array-mean',
  ]);
});
