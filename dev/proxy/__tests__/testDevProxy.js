import { jest } from '@jest/globals';
import supertest from 'supertest';

import { LOOPBACK_HOST } from '../../../test/support/loopbackServer.js';
import { startDevProxy } from '../startDevProxy.js';

let server;

afterEach(() => {
  server?.close();
  jest.restoreAllMocks();
});

/** Starts the dev proxy for one test with the variables in `environment`. */
export async function startTestDevProxy(environment = {}) {
  const logSpy = jest.spyOn(console, 'log').mockImplementation(() => {});

  server = await startDevProxy({ port: 0, environment: { HOST: LOOPBACK_HOST, ...environment } });
  return { client: supertest(server), logSpy };
}
