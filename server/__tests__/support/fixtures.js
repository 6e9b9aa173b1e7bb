export const INSTALL_ID = '3f0c2a9e-5b1d-4c7a-9e42-8d6b1f0a7c35';

export const PROBLEM = {
  title: 'Sum of an Array',
  statement: 'Return the sum of `nums`.',
  codeTemplate: [
    'int sum(int[] nums) {',
    '  int total = 0;',
    '  for (int i = 0; {{b1}}; i++) {',
    '    {{b2}};',
    '  }',
    '  return total;',
    '}',
  ].join('\n'),
  blanks: [
    { id: 'b1', answer: 'i < nums.length', explanation: 'The last index is one below the length.' },
    { id: 'b2', answer: 'total += nums[i]', explanation: '`total += nums[i]` keeps the old sum.' },
  ],
  approach: {
    question: 'What do you carry from one number to the next?',
    concept: 'A running sum needs only one pass.',
    steps: ['Start at zero.', 'Add each number.', 'Return the result.'],
    timeComplexity: 'O(n)',
    spaceComplexity: 'O(1)',
  },
};

export const CARD = {
  title: 'String immutability',
  body: 'A String never changes.\n\nConcatenation in a loop copies it each time.',
  code: 'String upper = name.toUpperCase();',
};

export const HINT_BODY = { installId: INSTALL_ID, level: 1, problem: PROBLEM };

const CHAT_FIELDS = { installId: INSTALL_ID, question: 'Could you rephrase that?', history: [] };

export const CARD_CHAT_BODY = { ...CHAT_FIELDS, card: CARD };

export const PROBLEM_CHAT_BODY = { ...CHAT_FIELDS, problem: PROBLEM, hintLevel: 0 };

/** Returns `problem` with `filledTokens` placed in its blanks, in order. */
export function fillBlanks(problem, filledTokens) {
  const blanks = problem.blanks.map((blank, index) => ({
    ...blank,
    filledToken: filledTokens[index],
  }));
  return { ...problem, blanks };
}
