import {
  CARD,
  CARD_CHAT_BODY,
  fillBlanks,
  HINT_BODY,
  PROBLEM,
  PROBLEM_CHAT_BODY,
} from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';

async function captureModelRequest(path, body) {
  const { model, postJson } = await startTestProxy();
  model.setReplies('Where does it end?');
  await postJson(path, body);

  const [request] = model.requests;
  const { messages } = request.body;
  return { request, messages, systemText: messages[0].content, userText: messages.at(-1).content };
}

it('calls the configured model with only the portable parameters', async () => {
  const { request } = await captureModelRequest('/hint', HINT_BODY);

  expect(request).toEqual({
    path: '/v1/chat/completions',
    headers: expect.objectContaining({ authorization: 'Bearer mock-api-key' }),
    body: { model: 'mock-model', messages: expect.any(Array), max_completion_tokens: 2000 },
  });
});

describe.each([
  [1, 'Give a nudge', 'Never write the answer'],
  [2, 'Give a hint', 'Never write the answer'],
  [3, 'Give pseudocode', 'Never write the answer'],
  [4, 'Give guided code', 'has unlocked the answers'],
])('a level %i hint', (level, expectedInstruction, expectedAnswerRule) => {
  const body = { ...HINT_BODY, level, problem: fillBlanks(PROBLEM, ['i < nums.length']) };

  it('sends its own instruction and that of no other level', async () => {
    const { systemText } = await captureModelRequest('/hint', body);

    expect(systemText.match(/^Give [^:]+/gm)).toEqual([expectedInstruction]);
  });

  it('says whether answers may be quoted', async () => {
    const { systemText } = await captureModelRequest('/hint', body);

    expect(systemText).toContain(expectedAnswerRule);
  });

  it('sends the approach and the answers as the reference', async () => {
    const { userText } = await captureModelRequest('/hint', body);

    expect(userText).toContain(`<reference>
Key question: What do you carry from one number to the next?
Concept: A running sum needs only one pass.
Step 1: Start at zero.
Step 2: Add each number.
Step 3: Return the result.
Complexity: O(n) time, O(1) space
Answer of blank 1: \`i < nums.length\`. The last index is one below the length.`);
  });

  it('names the blank to aim at', async () => {
    const { userText } = await captureModelRequest('/hint', body);

    expect(userText).toContain('Target blank: 2');
  });
});

it.each([
  [[], 'Blank 1: empty\nBlank 2: empty\nTarget blank: 1'],
  [[null, 'total++'], 'Blank 1: empty\nBlank 2: wrong, holds `total++`\nTarget blank: 1'],
  [['i > 0'], 'Blank 1: wrong, holds `i > 0`\nBlank 2: empty\nTarget blank: 1'],
  [['i < nums.length', 'total += nums[i]'], 'Blank 2: correct\nTarget blank: none'],
])('describes the attempt for the tokens %j', async (filledTokens, expectedAttempt) => {
  const problem = fillBlanks(PROBLEM, filledTokens);

  const { userText } = await captureModelRequest('/hint', { ...HINT_BODY, problem });

  expect(userText).toContain(expectedAttempt);
});

it('sends the history in order, then the card with the question', async () => {
  const history = [
    { role: 'user', text: 'Is it thread-safe?' },
    { role: 'assistant', text: 'Yes.' },
  ];

  const { messages } = await captureModelRequest('/chat', { ...CARD_CHAT_BODY, history });

  expect(messages.slice(1)).toEqual([
    { role: 'user', content: 'Is it thread-safe?' },
    { role: 'assistant', content: 'Yes.' },
    { role: 'user', content: expect.stringMatching(/never changes.*toUpperCase.*rephrase that/s) },
  ]);
});

it.each([
  ['card', CARD_CHAT_BODY],
  ['problem', PROBLEM_CHAT_BODY],
])('restricts a %s chat to its subject', async (subject, body) => {
  const { systemText } = await captureModelRequest('/chat', body);

  expect(systemText).toContain(`if it concerns this ${subject}`);
  expect(systemText).toContain('reply with exactly REFILL_OFF_TOPIC');
});

describe('the system message', () => {
  const text = 'CLIENT_TEXT';
  const problem = fillBlanks({ ...PROBLEM, title: text, statement: text }, [text]);
  const conversation = { question: text, history: [{ role: 'user', text }] };

  it.each([
    ['a hint', '/hint', { ...HINT_BODY, problem }],
    ['a problem chat', '/chat', { ...PROBLEM_CHAT_BODY, ...conversation, problem }],
    ['a card chat', '/chat', { ...CARD_CHAT_BODY, ...conversation, card: { ...CARD, body: text } }],
  ])('of %s holds no client text', async (_description, path, body) => {
    const { messages } = await captureModelRequest(path, body);

    expect(messages.filter(({ role }) => role === 'system')).toEqual([
      { role: 'system', content: expect.not.stringContaining(text) },
    ]);
  });
});
