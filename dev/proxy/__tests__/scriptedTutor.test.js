import { CARD, fillBlanks, PROBLEM } from '@refill/server/__tests__/support/fixtures.js';

import { buildScriptedChatReply } from '../scriptedChat.js';
import { buildScriptedHint } from '../scriptedHints.js';

describe('buildScriptedHint', () => {
  it.each([
    [[], 'Start with **blank 1**.'],
    [['i < nums.length'], 'Good so far. Next is **blank 2**.'],
    [['i < nums.length', 'total++'], 'Take another look at **blank 2**'],
    [['i < nums.length', 'total += nums[i]'], 'Every blank is right.'],
  ])('describes the attempt for the tokens %j', (filledTokens, expectedText) => {
    const problem = fillBlanks(PROBLEM, filledTokens);

    expect(buildScriptedHint({ level: 1, problem })).toContain(expectedText);
  });

  it.each([
    [1, /What do you carry from one number to the next\?$/],
    [2, /^A running sum needs only one pass\..*i = 0; \/\* blank 1 \*\/.*\?$/s],
    [3, /^1\. Start at zero\.\n2\. Add each number\..*one below the length\.$/s],
    [4, /\*\*Blank 1\*\* is `i < nums\.length`.*\*\*Blank 2\*\* is `total \+= nums\[i\]`/s],
  ])('writes level %i from its part of the reference', (level, expectedPattern) => {
    expect(buildScriptedHint({ level, problem: PROBLEM })).toMatch(expectedPattern);
  });

  it('omits an explanation that quotes an answer below level 4', () => {
    const problem = fillBlanks(PROBLEM, ['i < nums.length']);

    expect(buildScriptedHint({ level: 3, problem })).not.toContain('keeps the old sum');
  });

  it('contrasts the answer with a wrong token at level 4', () => {
    const problem = fillBlanks(PROBLEM, ['i > 0']);

    expect(buildScriptedHint({ level: 4, problem })).toContain('`i < nums.length`, not `i > 0`.');
  });

  it.each([1, 2, 3, 4])('writes level %i for a problem without an approach', (level) => {
    const problem = { ...PROBLEM, approach: undefined };

    expect(buildScriptedHint({ level, problem })).toMatch(/^Start with \*\*blank 1\*\*/);
  });
});

describe('buildScriptedChatReply', () => {
  it('gives the card paragraph closest to the question', () => {
    expect(buildScriptedChatReply({ question: 'What about LOOPS?', card: CARD })).toMatch(
      /^Concatenation in a loop copies it each time\.\n\nThis reply/,
    );
  });

  it('says that it is scripted', () => {
    expect(buildScriptedChatReply({ question: 'Why?', card: CARD })).toMatch(
      /This reply is scripted, because no AI model is connected\.$/,
    );
  });

  it('adds the code of the card when the question asks for an example', () => {
    expect(buildScriptedChatReply({ question: 'An example?', card: CARD })).toContain(CARD.code);
  });

  it.each([
    ['What is the time complexity?', 0, /^The time complexity is \*\*O\(n\)\*\*/],
    ['What goes in blank 1?', 0, /^\*\*Blank 1\*\*: The last index/],
    ['What goes in blank 2?', 4, /^\*\*Blank 2\*\* is `total \+= nums\[i\]`/],
    ['Does blank 1 change the time complexity?', 0, /^\*\*Blank 1\*\*: The last index/],
    ['???', 0, /^A running sum/],
  ])('answers %j about a problem at hintLevel %i', (question, hintLevel, expectedPattern) => {
    const reply = buildScriptedChatReply({ question, hintLevel, problem: PROBLEM });

    expect(reply).toMatch(expectedPattern);
  });

  it('omits an explanation that quotes an answer below hintLevel 4', () => {
    const request = { question: 'What keeps the old total?', hintLevel: 3, problem: PROBLEM };

    expect(buildScriptedChatReply(request)).not.toContain('total += nums[i]');
  });
});
