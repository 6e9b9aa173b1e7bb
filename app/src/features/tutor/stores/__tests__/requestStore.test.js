import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  readJsonBody,
  sendJson,
  startLoopbackServer,
} from '../../../../../../test/support/loopbackServer';
import { readStoredData } from '../../../../../../test/support/renderApp';
import { waitUntil } from '../../../../../../test/support/tutorActions';
import { TWO_SUM_CONTEXT } from '../../../../../../test/support/tutorData';
import { launchTutorStores, requestProblemHint } from '../../../../../../test/support/tutorStores';
import { showToast } from '../../../../shared/services/toast';
import { getAvailableHintCount } from '../../../wallet';
import { loadLatestPages } from '../conversationStore';
import { retryQuestion, sendQuestion } from '../questionActions';
import { resetTutor } from '../resetTutor';

jest.mock('../../../../shared/services/toast');

const CHAT_KEY = 'chat:problem:two-sum:0';

let server;
let openResponses;

function requestHint() {
  return requestProblemHint(server.url, 'two-sum');
}

function requestAnswer(question) {
  return sendQuestion({ proxyUrl: server.url, context: TWO_SUM_CONTEXT, question });
}

async function takeResponse() {
  await waitUntil(() => openResponses.length > 0);
  return openResponses.shift();
}

async function completeRequest(request, statusCode = 200, body = { text: 'A reply' }) {
  sendJson(await takeResponse(), statusCode, body);
  await request;
}

beforeEach(async () => {
  openResponses = [];
  server = await startLoopbackServer(async (request, response) => {
    await readJsonBody(request);
    openResponses.push(response);
  });
  await launchTutorStores();
  await loadLatestPages('problem:two-sum');
});

afterEach(() => server.close());

it('stores the charge after the reply', async () => {
  AsyncStorage.setItem.mockClear();

  await completeRequest(requestHint());

  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['hints', 'wallet']);
});

it('does not charge a reply that could not be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

  await completeRequest(requestHint());

  expect(getAvailableHintCount()).toBe(5);
});

it('runs one request at a time for a problem', async () => {
  await completeRequest(Promise.all([requestHint(), requestHint(), requestAnswer('Why?')]));

  expect(getAvailableHintCount()).toBe(4);
});

it('starts no request without a proxyUrl', async () => {
  const request = requestProblemHint(undefined, 'two-sum');

  expect(getAvailableHintCount()).toBe(5);
  await request;
  expect(showToast).not.toHaveBeenCalled();
});

it('ignores a reply after the timeout', async () => {
  const request = requestHint();
  const response = await takeResponse();

  jest.advanceTimersByTime(20_000);
  sendJson(response, 200, { text: 'A late reply' });
  await request;

  expect(await readStoredData('hints')).toBeNull();
  expect(getAvailableHintCount()).toBe(5);
});

it.each([
  [422, { error: { code: 'answer_leak' } }, 'That reply would have given the answer away.'],
  [429, { error: { code: 'rate_limited' } }, 'The tutor has reached its daily limit.'],
  [504, { error: { code: 'model_timeout' } }, 'The tutor took too long.'],
  [502, { error: { code: 'model_unavailable' } }, 'Couldn’t reach the tutor.'],
  [500, null, 'Couldn’t reach the tutor.'],
  [200, { text: ' ' }, 'Couldn’t reach the tutor.'],
  [200, '<html>Sign in to Wi-Fi</html>', 'Couldn’t reach the tutor.'],
])('refunds the hint with a toast for status %i and body %j', async (statusCode, body, cause) => {
  await completeRequest(requestHint(), statusCode, body);

  expect(showToast.mock.calls[0][0]).toBe(`${cause} Your hint was refunded.`);
  expect(getAvailableHintCount()).toBe(5);
});

it('puts the reply to a retried question directly after that question', async () => {
  await completeRequest(requestAnswer('First'), 500, null);
  await completeRequest(requestAnswer('Second'), 200, { text: 'Second reply' });
  const [message] = await readStoredData(CHAT_KEY);

  await completeRequest(retryQuestion({ proxyUrl: server.url, message }), 200, {
    text: 'First reply',
  });

  const texts = (await readStoredData(CHAT_KEY)).map(({ text }) => text);
  expect(texts).toEqual(['First', 'First reply', 'Second', 'Second reply']);
});

describe('resetTutor', () => {
  it('cancels a request in flight without a toast, a charge or a message', async () => {
    const request = requestAnswer('Why?');
    await takeResponse();

    await Promise.all([resetTutor(), request]);

    expect(showToast).not.toHaveBeenCalled();
    expect(getAvailableHintCount()).toBe(5);
    expect(await readStoredData(CHAT_KEY)).toBeNull();
  });

  it('removes the hints', async () => {
    await completeRequest(requestHint());

    expect(await resetTutor()).toBe(true);
    expect(await readStoredData('hints')).toBeNull();
  });

  it('resolves to false when a removal fails', async () => {
    await completeRequest(requestAnswer('Why?'));
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('Removal failed'));

    expect(await resetTutor()).toBe(false);
  });
});
