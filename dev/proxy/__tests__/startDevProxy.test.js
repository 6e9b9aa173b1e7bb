import { HINT_BODY } from '@refill/server/__tests__/support/fixtures.js';

import { startTestDevProxy } from './testDevProxy.js';
import { startMockModelEndpoint } from '../../../test/support/mockModelEndpoint.js';

it('prints that the tutor is scripted when no model setting is present', async () => {
  const { logSpy } = await startTestDevProxy();

  expect(logSpy).toHaveBeenCalledWith(expect.stringContaining('Tutor: scripted'));
});

it('allows a cross-origin JSON request', async () => {
  const { client } = await startTestDevProxy();

  const response = await client
    .options('/hint')
    .set('Access-Control-Request-Headers', 'content-type');

  expect(response.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'content-type',
  });
});

describe('with model settings', () => {
  let model;

  beforeAll(async () => {
    model = await startMockModelEndpoint();
  });
  afterAll(() => model.close());

  it('returns the reply of the configured model', async () => {
    const { client } = await startTestDevProxy(model.environment);
    model.setReplies('A model reply.');

    const response = await client.post('/hint').send(HINT_BODY);

    expect(response.body).toEqual({ text: 'A model reply.' });
  });

  it('prints the name of the model', async () => {
    const { logSpy } = await startTestDevProxy(model.environment);

    expect(logSpy).toHaveBeenCalledWith(expect.stringContaining('Tutor: mock-model'));
  });

  it('rejects a partial set and names the missing setting', async () => {
    await expect(startTestDevProxy({ ...model.environment, MODEL_API_KEY: '' })).rejects.toThrow(
      /^MODEL_API_KEY: must be set/,
    );
  });
});
