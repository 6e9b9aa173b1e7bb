import { jest } from '@jest/globals';

import { CARD_CHAT_BODY, INSTALL_ID } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';
import { LOOPBACK_HOST, sendJson } from '../../test/support/loopbackServer.js';

const PRIVATE_TEXT = 'private-text';
const PRIVATE_DATA = new RegExp([PRIVATE_TEXT, INSTALL_ID, LOOPBACK_HOST].join('|'));
const CHAT_BODY = { ...CARD_CHAT_BODY, question: PRIVATE_TEXT };

it('logs only the method, route, status and duration of a successful request', async () => {
  const { model, postJson, logLines } = await startTestProxy();
  model.setReplies('Yes.');

  await postJson(`/chat?${PRIVATE_TEXT}`, CHAT_BODY);

  expect(logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 30,
      method: 'POST',
      route: '/chat',
      statusCode: 200,
      durationMs: expect.any(Number),
      msg: 'Request completed',
    },
  ]);
});

it.each([
  ['a model error that quotes the prompt', '/chat', CHAT_BODY],
  ['an unknown field', '/chat', { ...CHAT_BODY, [PRIVATE_TEXT]: true }],
  ['malformed JSON', '/chat', PRIVATE_TEXT],
  ['an unknown path', `/${PRIVATE_TEXT}`, CHAT_BODY],
])('logs no client data for %s', async (_description, path, body) => {
  const { model, client, logLines } = await startTestProxy();
  model.setResponder((response) => sendJson(response, 400, { error: { message: PRIVATE_TEXT } }));

  await client.post(path).type('json').send(body);

  expect(logLines).toEqual([expect.not.stringMatching(PRIVATE_DATA)]);
});

it('logs the stack frames of an unexpected error without its message', async () => {
  const { tutorModel, postJson, logLines } = await startTestProxy();
  jest.spyOn(tutorModel, 'generateChatReply').mockRejectedValue(new TypeError(PRIVATE_TEXT));

  await postJson('/chat', CHAT_BODY);

  expect(logLines[0]).toMatch(/internal_error.*privacy\.test\.js.*Unexpected TypeError/);
  expect(logLines[0]).not.toMatch(PRIVATE_DATA);
});

it('sends neither installId nor client headers to the model', async () => {
  const { model, postJson } = await startTestProxy({ TRUST_PROXY_HOPS: '1' });
  model.setReplies('Yes.');
  const headers = { 'User-Agent': PRIVATE_TEXT, 'X-Forwarded-For': '192.0.2.1' };

  await postJson('/chat', CARD_CHAT_BODY).set(headers);

  const identifiers = new RegExp([INSTALL_ID, ...Object.values(headers)].join('|'));
  expect(model.requests.map((request) => JSON.stringify(request))).toEqual([
    expect.not.stringMatching(identifiers),
  ]);
});
