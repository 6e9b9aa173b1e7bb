import { CARD_CHAT_BODY, HINT_BODY, PROBLEM_CHAT_BODY } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';
import { sendJson } from '../../test/support/loopbackServer.js';
import { sendCompletion } from '../../test/support/mockModelEndpoint.js';

async function requestHintWithResponder(responder) {
  const { model, postJson } = await startTestProxy();
  model.setResponder(responder);
  return { model, response: await postJson('/hint', HINT_BODY) };
}

it.each([
  ['a hint', '/hint', HINT_BODY],
  ['a card chat', '/chat', CARD_CHAT_BODY],
  ['a problem chat', '/chat', PROBLEM_CHAT_BODY],
])('returns the model text for %s', async (_description, path, body) => {
  const { model, postJson } = await startTestProxy();
  model.setReplies(' Where does it end?\n');

  const response = await postJson(path, body);

  expect(response.status).toBe(200);
  expect(response.body).toEqual({ text: 'Where does it end?' });
});

it.each([
  '<think>It is i < nums.length.</think>\nWhere does it end?',
  'It is i < nums.length.</think>\nWhere does it end?',
])('removes the reasoning from %j', async (content) => {
  const { response } = await requestHintWithResponder((reply) => sendCompletion(reply, content));

  expect(response.body).toEqual({ text: 'Where does it end?' });
});

it.each([
  ['the refusal field', null, { refusal: 'I cannot help with that.' }],
  ['the refusal marker', '**REFILL_OFF_TOPIC**', {}],
  ['the escaped refusal marker', 'REFILL\\_OFF\\_TOPIC', {}],
  ['a content filter', '', { finishReason: 'content_filter' }],
])('returns refused for %s', async (_description, content, options) => {
  const { response } = await requestHintWithResponder((reply) =>
    sendCompletion(reply, content, options),
  );

  expect(response).toMatchObject({ status: 422, body: { error: { code: 'refused' } } });
});

it.each([
  ['truncation', (reply) => sendCompletion(reply, 'Where', { finishReason: 'length' })],
  ['empty content', (reply) => sendCompletion(reply, ' \n')],
  ['null content', (reply) => sendCompletion(reply, null)],
  ['unterminated reasoning', (reply) => sendCompletion(reply, '<think>The loop')],
  ['a reply above the size limit', (reply) => sendCompletion(reply, 'é'.repeat(1750))],
  ['no choices', (reply) => sendJson(reply, 200, { choices: [] })],
  ['status 429', (reply) => sendJson(reply, 429, { error: { message: 'Quota exceeded' } })],
  ['status 500', (reply) => sendJson(reply, 500, { error: { message: 'Server error' } })],
  ['an HTML body', (reply) => reply.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>')],
  ['malformed JSON', (reply) => reply.setHeader('Content-Type', 'application/json').end('{"id"')],
  ['a dropped connection', (reply) => reply.destroy()],
])('returns model_unavailable for %s', async (_description, responder) => {
  const { response } = await requestHintWithResponder(responder);

  expect(response).toMatchObject({ status: 502, body: { error: { code: 'model_unavailable' } } });
});

it('does not retry a failed model request', async () => {
  const { model } = await requestHintWithResponder((reply) => sendJson(reply, 429, {}));

  expect(model.requests).toHaveLength(1);
});
