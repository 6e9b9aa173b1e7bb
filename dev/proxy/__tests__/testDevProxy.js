import { jest } from '@jest/globals';
import supertest from 'supertest';

import { LOOPBACK_HOST } from '../../../test/support/loopbackServer.js';
import { startDevProxy } from '../startDevProxy.js';

// Empty variables take precedence over a developer's server/.env, so no test calls a real model.
const NO_MODEL_SETTINGS = { MODEL_BASE_URL: '', MODEL_NAME: '', MODEL_API_KEY: '' };

let server;

afterEach(() => {
  server?.close();
  jest.restoreAllMocks();
});

/** Starts the dev proxy for one test with the variables in `environment`. */
export async function startTestDevProxy(environment = {}) {
  const variables = { ...NO_MODEL_SETTINGS, HOST: LOOPBACK_HOST, ...environment };
  jest.replaceProperty(process, 'env', variables);
  const logSpy = jest.spyOn(console, 'log').mockImplementation(() => {});

  server = await startDevProxy({ port: 0 });
  return { client: supertest(server), logSpy };
}
