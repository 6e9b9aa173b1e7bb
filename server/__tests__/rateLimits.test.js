import { CARD_CHAT_BODY, HINT_BODY, INSTALL_ID } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';
import { sendCompletion } from '../../test/support/mockModelEndpoint.js';

const OTHER_INSTALL_ID = 'b7e4d1c0-2f6a-4e83-a159-0c9d3e7f4b62';
// Reserved for documentation; they appear only as X-Forwarded-For values.
const ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

async function startLimitedProxy(environment) {
  const { model, postJson } = await startTestProxy({ TRUST_PROXY_HOPS: '1', ...environment });
  model.setResponder((response) => sendCompletion(response, 'Where does it end?'));

  function requestHint({ installId = INSTALL_ID, address = ADDRESS } = {}) {
    return postJson('/hint', { ...HINT_BODY, installId }).set('X-Forwarded-For', address);
  }
  return { postJson, requestHint };
}

it.each([
  ['DAILY_LIMIT_PER_INSTALL', { address: OTHER_ADDRESS }, 429],
  ['DAILY_LIMIT_PER_INSTALL', { installId: OTHER_INSTALL_ID }, 200],
  ['DAILY_LIMIT_PER_ADDRESS', { installId: OTHER_INSTALL_ID }, 429],
  ['DAILY_LIMIT_PER_ADDRESS', { address: `${OTHER_ADDRESS}, ${ADDRESS}` }, 429],
  ['DAILY_LIMIT_PER_ADDRESS', { address: OTHER_ADDRESS }, 200],
  ['DAILY_LIMIT_TOTAL', { installId: OTHER_INSTALL_ID, address: OTHER_ADDRESS }, 429],
])('with %s=1, answers a second request from %j with %i', async (name, sender, expectedStatus) => {
  const { requestHint } = await startLimitedProxy({ [name]: '1' });
  await requestHint();

  expect(await requestHint(sender)).toMatchObject({ status: expectedStatus });
});

it('returns rate_limited with Retry-After in seconds', async () => {
  const { requestHint } = await startLimitedProxy({ DAILY_LIMIT_PER_INSTALL: '1' });
  await requestHint();

  expect(await requestHint()).toMatchObject({
    headers: { 'retry-after': expect.stringMatching(/^\d{5}$/) },
    body: { error: { code: 'rate_limited' } },
  });
});

it('counts hints and chat against the same limit', async () => {
  const { postJson, requestHint } = await startLimitedProxy({ DAILY_LIMIT_PER_INSTALL: '1' });
  await requestHint();

  expect(await postJson('/chat', CARD_CHAT_BODY)).toMatchObject({ status: 429 });
});

it('does not count rejected requests against the total limit', async () => {
  const limits = { DAILY_LIMIT_PER_INSTALL: '1', DAILY_LIMIT_TOTAL: '2' };
  const { requestHint } = await startLimitedProxy(limits);
  await requestHint();
  await requestHint();
  await requestHint({ installId: 'invalid' });

  expect(await requestHint({ installId: OTHER_INSTALL_ID })).toMatchObject({ status: 200 });
});
