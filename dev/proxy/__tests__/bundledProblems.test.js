import { BUNDLED_PROBLEMS } from '@refill/server/__tests__/support/bundledProblems.js';
import { fillBlanks, HINT_BODY } from '@refill/server/__tests__/support/fixtures.js';
import { MAX_REPLY_BYTES } from '@refill/server/src/config/limits.js';
import { containsAnyAnswer } from '@refill/server/src/services/leakFilter.js';

import { buildScriptedHint } from '../scriptedHints.js';
import { startTestDevProxy } from './testDevProxy.js';

describe.each(BUNDLED_PROBLEMS)('the scripted tutor on $title', (problem) => {
  const answers = problem.blanks.map(({ answer }) => answer);

  /** Returns the hint of `level` once per blank, with that blank as the first empty one. */
  function buildHintPerBlank(level) {
    return answers.map((_answer, blankIndex) =>
      buildScriptedHint({ level, problem: fillBlanks(problem, answers.slice(0, blankIndex)) }),
    );
  }

  it.each([
    [1, problem.approach.question],
    [2, problem.approach.concept],
    [3, problem.approach.steps.at(-1)],
    [4, answers.at(-1)],
  ])('writes level %i for every target blank', (level, expectedText) => {
    expect(buildHintPerBlank(level)).toEqual(
      answers.map(() => expect.stringContaining(expectedText)),
    );
  });

  it('passes the leak filter below level 4', () => {
    const hints = [1, 2, 3].flatMap(buildHintPerBlank);

    expect(hints.filter((hint) => containsAnyAnswer(hint, answers))).toEqual([]);
  });

  it('fits level 4 in MAX_REPLY_BYTES', () => {
    const byteCounts = buildHintPerBlank(4).map((hint) => Buffer.byteLength(JSON.stringify(hint)));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  });

  it('answers a hint request through the proxy', async () => {
    const { client } = await startTestDevProxy();

    const { body } = await client.post('/hint').send({ ...HINT_BODY, level: 1, problem });

    expect(body).toEqual({ text: expect.stringContaining(problem.approach.question) });
  });
});
