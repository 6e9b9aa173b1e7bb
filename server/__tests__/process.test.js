import supertest from 'supertest';

import { HINT_BODY } from './support/fixtures.js';
import { sendCompletion, startMockModelEndpoint } from '../../test/support/mockModelEndpoint.js';
import { startProxyProcess } from '../../test/support/proxyProcess.js';

let model;

beforeEach(async () => {
  model = await startMockModelEndpoint();
});
afterEach(() => model.close());

it('exits with a message that names a missing setting', async () => {
  await expect(startProxyProcess({ ...model.environment, MODEL_NAME: '' })).rejects.toThrow(
    'code 1: Proxy failed to start: MODEL_NAME: must be set',
  );
});

it('finishes a request in flight after SIGTERM, then exits', async () => {
  const proxy = await startProxyProcess(model.environment);
  model.setResponder(async (modelResponse) => {
    proxy.sendSigterm();
    await proxy.waitForLogEntry();
    sendCompletion(modelResponse, 'Where does it end?');
  });

  const response = await supertest(proxy.url).post('/hint').send(HINT_BODY);

  expect(response.body).toEqual({ text: 'Where does it end?' });
  expect(await proxy.exit).toMatchObject({ exitCode: 0 });
});
