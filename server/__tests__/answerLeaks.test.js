import { HINT_BODY, PROBLEM_CHAT_BODY } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';

const LEAKING_REPLY = 'Write `total+=nums[i]` there.';
const CLEAN_REPLY = 'What should happen to the running sum?';

describe.each([
  ['a level 1 hint', '/hint', { ...HINT_BODY, level: 1 }],
  ['a level 2 hint', '/hint', { ...HINT_BODY, level: 2 }],
  ['a level 3 hint', '/hint', { ...HINT_BODY, level: 3 }],
  ['a problem chat at hintLevel 0', '/chat', { ...PROBLEM_CHAT_BODY, hintLevel: 0 }],
  ['a problem chat at hintLevel 3', '/chat', { ...PROBLEM_CHAT_BODY, hintLevel: 3 }],
])('%s', (_description, path, body) => {
  it('returns the regenerated reply after one leak', async () => {
    const { model, postJson } = await startTestProxy();
    model.setReplies(LEAKING_REPLY, CLEAN_REPLY);

    const response = await postJson(path, body);

    expect(response.body).toEqual({ text: CLEAN_REPLY });
  });

  it('returns answer_leak after two leaks', async () => {
    const { model, postJson } = await startTestProxy();
    model.setReplies(LEAKING_REPLY, LEAKING_REPLY, CLEAN_REPLY);

    const response = await postJson(path, body);

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'answer_leak' } } });
  });
});

it.each([
  ['a level 4 hint', '/hint', { ...HINT_BODY, level: 4 }],
  ['a problem chat at hintLevel 4', '/chat', { ...PROBLEM_CHAT_BODY, hintLevel: 4 }],
])('allows an answer in %s', async (_description, path, body) => {
  const { model, postJson } = await startTestProxy();
  model.setReplies(LEAKING_REPLY);

  const response = await postJson(path, body);

  expect(response.body).toEqual({ text: LEAKING_REPLY });
});

it('tells the model about the leak only when it regenerates', async () => {
  const { model, postJson } = await startTestProxy();
  model.setReplies(LEAKING_REPLY, CLEAN_REPLY);

  await postJson('/hint', HINT_BODY);

  expect(model.requests.map(({ body }) => body.messages[0].content)).toEqual([
    expect.not.stringContaining('previous reply was discarded'),
    expect.stringContaining('previous reply was discarded'),
  ]);
});
