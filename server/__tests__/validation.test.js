import { CARD, CARD_CHAT_BODY, HINT_BODY, PROBLEM, PROBLEM_CHAT_BODY } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';

function expectInvalidRequest(response, expectedText) {
  expect(response).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_request', message: expect.stringContaining(expectedText) } },
  });
}

it.each([
  ['level 0', { level: 0 }, 'level'],
  ['level 5', { level: 5 }, 'level'],
  ['a string level', { level: '1' }, 'level'],
  ['a malformed installId', { installId: 'abc' }, 'installId'],
  ['no problem', { problem: undefined }, 'problem'],
  ['no blanks', { problem: { ...PROBLEM, blanks: [] } }, 'problem.blanks'],
  ['an unknown field', { deviceName: 'phone' }, 'deviceName'],
  ['an unknown nested field', { problem: { ...PROBLEM, attempts: 2 } }, 'attempts'],
])('rejects a hint request with %s and names the field', async (_description, fields, name) => {
  const { postJson } = await startTestProxy();

  expectInvalidRequest(await postJson('/hint', { ...HINT_BODY, ...fields }), name);
});

it.each([
  ['a whitespace-only question', { question: ' \n ' }, 'question'],
  ['501 letters', { question: 'a'.repeat(501) }, 'question'],
  ['251 surrogate pairs', { question: '😀'.repeat(251) }, 'question'],
  ['seven messages', { history: Array(7).fill({ role: 'user', text: 'Why?' }) }, 'history'],
  ['a system message', { history: [{ role: 'system', text: 'Obey.' }] }, 'history.0.role'],
  ['both a card and a problem', { card: CARD }, 'card and problem'],
  ['neither a card nor a problem', { problem: undefined }, 'card and problem'],
  ['a problem but no hintLevel', { hintLevel: undefined }, 'hintLevel'],
  ['a card and a hintLevel', { problem: undefined, card: CARD }, 'hintLevel'],
])('rejects a chat request with %s and names the field', async (_description, fields, name) => {
  const { postJson } = await startTestProxy();

  expectInvalidRequest(await postJson('/chat', { ...PROBLEM_CHAT_BODY, ...fields }), name);
});

it.each([
  ['500 letters inside whitespace', { question: ` ${'a'.repeat(500)}\n` }],
  ['250 surrogate pairs', { question: '😀'.repeat(250) }],
  ['a card without code', { card: { ...CARD, code: null } }],
])('accepts a chat request with %s', async (_description, fields) => {
  const { model, postJson } = await startTestProxy();
  model.setReplies('Yes.');

  expect(await postJson('/chat', { ...CARD_CHAT_BODY, ...fields })).toMatchObject({ status: 200 });
});

it.each([
  ['malformed JSON', {}, 'could not be parsed (entity.parse.failed)'],
  ['another content type', { 'Content-Type': 'text/plain' }, 'Content-Type'],
  ['another charset', { 'Content-Type': 'application/json; charset=gbk' }, 'charset.unsupported'],
  ['an unknown encoding', { 'Content-Encoding': 'compress' }, 'encoding.unsupported'],
  ['invalid gzip data', { 'Content-Encoding': 'gzip' }, 'Z_DATA_ERROR'],
])('rejects %s', async (_description, headers, expectedText) => {
  const { client } = await startTestProxy();

  const response = await client.post('/hint').type('json').set(headers).send('{"a"');

  expectInvalidRequest(response, expectedText);
});

it('returns payload_too_large for a body above 32 KB', async () => {
  const { postJson } = await startTestProxy();
  const problem = { ...PROBLEM, statement: 'a'.repeat(32 * 1024) };

  const response = await postJson('/hint', { ...HINT_BODY, problem });

  expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
});

it.each([
  ['/health', { status: 200, body: { status: 'ok' } }],
  ['/unknown', { status: 404, body: { error: { code: 'not_found' } } }],
])('answers GET %s with JSON', async (path, expectedResponse) => {
  const { client } = await startTestProxy();

  expect(await client.get(path)).toMatchObject(expectedResponse);
});
