import { BUNDLED_PROBLEMS } from '@refill/server/__tests__/support/bundledProblems.js';
import { fillBlanks, HINT_BODY } from '@refill/server/__tests__/support/fixtures.js';

import { startTestDevProxy } from './testDevProxy.js';

/** Requests the hint of `level` once per blank, with that blank as the first empty one. */
async function requestHintPerBlank(problem, level) {
  const { client } = await startTestDevProxy();
  const answers = problem.blanks.map(({ answer }) => answer);

  return Promise.all(
    answers.map(async (_answer, blankIndex) => {
      const attempt = fillBlanks(problem, answers.slice(0, blankIndex));
      const { body } = await client.post('/hint').send({ ...HINT_BODY, level, problem: attempt });
      return body;
    }),
  );
}

describe.each(BUNDLED_PROBLEMS)('the scripted tutor on $title', (problem) => {
  it.each([
    [1, problem.approach.question],
    [2, problem.approach.concept],
    [3, problem.approach.steps.at(-1)],
    [4, problem.blanks.at(-1).answer],
  ])('delivers level %i for every target blank', async (level, expectedText) => {
    const bodies = await requestHintPerBlank(problem, level);

    expect(bodies).toEqual(
      problem.blanks.map(() => ({ text: expect.stringContaining(expectedText) })),
    );
  });
});
