import { jest } from '@jest/globals';
import { once } from 'node:events';

import { HINT_BODY } from './support/fixtures.js';
import { startTestProxy } from './support/testProxy.js';
import { sendCompletion } from '../../test/support/mockModelEndpoint.js';

const TIMEOUT_RESPONSE = { status: 504, body: { error: { code: 'model_timeout' } } };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function startPendingHint() {
  const { model, postJson } = await startTestProxy();
  const clientRequest = postJson('/hint', HINT_BODY);
  const pendingResponse = new Promise((resolve) => {
    clientRequest.end((_error, response) => resolve(response));
  });
  return { model, clientRequest, pendingResponse, modelResponse: await model.waitForRequest() };
}

it('delivers a reply that arrives just before 18 s', async () => {
  const { pendingResponse, modelResponse } = await startPendingHint();

  jest.advanceTimersByTime(17_999);
  sendCompletion(modelResponse, 'Where does it end?');

  expect(await pendingResponse).toMatchObject({ status: 200 });
});

it('returns model_timeout when the model sends nothing for 18 s', async () => {
  const { pendingResponse } = await startPendingHint();

  jest.advanceTimersByTime(18_000);

  expect(await pendingResponse).toMatchObject(TIMEOUT_RESPONSE);
});

it('returns model_timeout when the model body stalls after its headers', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { pendingResponse, modelResponse } = await startPendingHint();
  modelResponse.writeHead(200, { 'Content-Type': 'application/json' }).write('{"choices":');
  await fetchSpy.mock.results[0].value;
  fetchSpy.mockRestore();

  jest.advanceTimersByTime(18_000);

  expect(await pendingResponse).toMatchObject(TIMEOUT_RESPONSE);
});

it('applies one deadline to the first reply and its regeneration', async () => {
  const { model, pendingResponse, modelResponse } = await startPendingHint();
  jest.advanceTimersByTime(10_000);
  sendCompletion(modelResponse, 'Use i < nums.length.');
  await model.waitForRequest();

  jest.advanceTimersByTime(8000);

  expect(await pendingResponse).toMatchObject(TIMEOUT_RESPONSE);
});

it('cancels the model request at the deadline', async () => {
  const { modelResponse } = await startPendingHint();

  jest.advanceTimersByTime(18_000);

  await expect(once(modelResponse, 'close')).resolves.toEqual([]);
});

it('cancels the model request when the client disconnects', async () => {
  const { clientRequest, modelResponse } = await startPendingHint();

  clientRequest.abort();

  await expect(once(modelResponse, 'close')).resolves.toEqual([]);
});
