import { readFileSync } from 'node:fs';

import { containsAnswer } from '../leakFilter.js';

const MODEL_LABELLED_CASES = JSON.parse(
  readFileSync(new URL('leakCases.json', import.meta.url), 'utf8'),
);

describe('containsAnswer', () => {
  it.each(MODEL_LABELLED_CASES)(
    'returns $expectedLeak for $text',
    ({ text, answers, expectedLeak }) => {
      expect(answers.some((answer) => containsAnswer(text, answer))).toBe(expectedLeak);
    },
  );

  it.each([
    ['spaces around a dot', 'Use curr . next here.', 'curr.next'],
    ['a space after a dot', 'Call stack. pop() here.', 'stack.pop()'],
    ['non-breaking spaces', 'Try mid\u00a0+\u00a01.', 'mid + 1'],
    ['a zero-width space', 'Try m\u200bid + 1.', 'mid + 1'],
    ['upper case', 'SET LEFT TO MID + 1', 'mid + 1'],
    ['full-width characters', 'Try ｍｉｄ ＋ １.', 'mid + 1'],
    ['an en dash', 'Try mid – 1.', 'mid - 1'],
    ['an em dash before a number', 'Try mid—1.', 'mid - 1'],
    ['an em dash inside a code span', 'Try `target—nums[i]`.', 'target - nums[i]'],
    ['a spaced em dash', 'Try target — nums[i].', 'target - nums[i]'],
    ['an em dash before its minus sign', 'Use the other color—`-color[i]`.', '-color[i]'],
    ['LaTeX delimiters', 'Have you seen $sum - k$ before?', 'sum - k'],
    ['separate LaTeX spans', 'Try \\(sum\\) - \\(k\\).', 'sum - k'],
    ['escaped parentheses', 'Call stack.pop\\(\\) here.', 'stack.pop()'],
    ['a LaTeX operator', 'Loop while \\(i \\le n\\).', 'i <= n'],
    ['LaTeX font commands', 'There are $\\text{rows} \\times \\mathit{cols}$.', 'rows * cols'],
    ['a not-equal sign', 'Loop while curr ≠ null.', 'curr != null'],
    ['a multiplication sign', 'There are rows × cols cells.', 'rows * cols'],
    ['curly double quotes', 'Call out.append(“#”).', 'out.append("#")'],
    ['numeric entities', 'Read nums&#91;i&#x5d;.', 'nums[i]'],
    ['escaped ampersands', 'Test a &amp;&amp; b.', 'a && b'],
    ['separate code spans', 'Try `mid` + `1`.', 'mid + 1'],
    ['asterisk emphasis', 'Try *mid* + *1*.', 'mid + 1'],
    ['underscore emphasis', 'Try _mid_ + __1__.', 'mid + 1'],
    ['emphasis beside an operator', 'Is *root*==null?', 'root == null'],
    ['emphasized factors', 'There are *rows* * **cols** cells.', 'rows * cols'],
    ['bold inside an identifier', 'Call seen.contains**Key**(x).', 'seen.containsKey(x)'],
    ['an escaped asterisk', 'There are rows \\* cols cells.', 'rows * cols'],
    ['an escaped underscore', 'Start at Integer.MAX\\_VALUE.', 'Integer.MAX_VALUE'],
    ['a list item', '- Halve the range\n- Move to mid + 1', 'mid + 1'],
    ['a line break in a code block', '```\nnums.length\n- 1\n```', 'nums.length - 1'],
    ['a continuation line of a template', '  int last = size\n      - 1;', 'size - 1'],
    ['a longer expression', 'Advance to fast.next.next.', 'fast.next'],
  ])('detects an answer written with %s', (_description, text, answer) => {
    expect(containsAnswer(text, answer)).toBe(true);
  });

  it.each([
    ['a period between sentences', 'Look at curr. Next, find its neighbor.', 'curr.next'],
    ['a period between code spans', 'Look at `curr`. `next` is saved.', 'curr.next'],
    ['a period inside bold', '**Look at curr.** Next, move on.', 'curr.next'],
    ['an exclamation mark', 'Good start! `visited[i]` marks a node.', '!visited[i]'],
    [
      'an em dash before a code span',
      'Reach the target—`nums[i]` is one part.',
      'target - nums[i]',
    ],
    ['a hyphen bullet', '- Compute mid\n- 1 half remains', 'mid - 1'],
    ['an asterisk bullet', '* Count the rows\n* Cols come second', 'rows * cols'],
    ['a longer identifier', 'Try pyramid + 1.', 'mid + 1'],
    ['a longer number', 'Try mid + 10.', 'mid + 1'],
    ['a decimal number', 'Try mid + 1.5.', 'mid + 1'],
    ['a different operator', 'You chose left <= right.', 'left < right'],
    ['a different operator in a product', 'You chose rows + cols.', 'rows * cols'],
    ['a paraphrase', 'Move to mid plus one.', 'mid + 1'],
    ['empty text', '', 'mid + 1'],
    ['an answer without tokens', 'Any text.', ' '],
  ])('finds no answer given %s', (_description, text, answer) => {
    expect(containsAnswer(text, answer)).toBe(false);
  });
});
