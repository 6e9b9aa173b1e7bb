import { BUNDLED_PROBLEMS } from './support/bundledProblems.js';
import { fillBlanks, PROBLEM_CHAT_BODY } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';
import { MAX_HISTORY_LENGTH, MAX_QUESTION_LENGTH, MAX_REPLY_BYTES } from '../src/config/limits.js';

// JSON encodes a quote in two bytes and a control character in six.
const LARGEST_REPLY = '"'.repeat(MAX_REPLY_BYTES / 2 - 1);
const LARGEST_QUESTION = '\u0001'.repeat(MAX_QUESTION_LENGTH);
const LONGEST_TOKEN = 'x'.repeat(24);

it('accepts the largest problem with a full history of the largest deliverable reply', async () => {
  const { model, postJson } = await startTestProxy();
  model.setReplies(LARGEST_REPLY, 'Yes.');
  const { body: delivered } = await postJson('/chat', PROBLEM_CHAT_BODY);
  const largestProblem = BUNDLED_PROBLEMS.at(-1);

  const response = await postJson('/chat', {
    ...PROBLEM_CHAT_BODY,
    question: LARGEST_QUESTION,
    history: Array(MAX_HISTORY_LENGTH).fill({ role: 'assistant', text: delivered.text }),
    problem: fillBlanks(largestProblem, Array(largestProblem.blanks.length).fill(LONGEST_TOKEN)),
  });

  expect(response.body).toEqual({ text: 'Yes.' });
});
