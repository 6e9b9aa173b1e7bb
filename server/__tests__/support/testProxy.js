import { pino } from 'pino';
import supertest from 'supertest';

import { startLoopbackServer } from '../../../test/support/loopbackServer.js';
import { startMockModelEndpoint } from '../../../test/support/mockModelEndpoint.js';
import { parseModelSettings, parseServerSettings } from '../../src/config/settings.js';
import { createApp } from '../../src/createApp.js';
import { createRemoteTutorModel } from '../../src/services/remoteTutorModel.js';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));

/**
 * Starts the proxy with the variables in `environment`, and the real `openai` client connected to
 * a mock model endpoint. Both servers stop when the test ends.
 */
export async function startTestProxy(environment = {}) {
  const model = await startMockModelEndpoint();
  const tutorModel = createRemoteTutorModel(parseModelSettings(model.environment));
  const logLines = [];
  const app = createApp({
    tutorModel,
    settings: parseServerSettings(environment),
    logger: pino({ base: null, timestamp: false }, { write: (line) => logLines.push(line) }),
  });
  const proxy = await startLoopbackServer(app);
  runningServers.push(proxy, model);

  const client = supertest(proxy.url);
  const postJson = (path, body) => client.post(path).send(body);
  return { model, tutorModel, client, logLines, postJson };
}
