import { test as baseTest, expect } from '@playwright/test';

import { DEV_PROXY_PORT } from '../../../dev/proxy/port.js';
import { LOOPBACK_HOST } from '../loopbackServer.js';
import { startStubProxy } from '../stubProxy.js';

export { expect };

export const test = baseTest.extend({
  /** Matches the console errors that a test provokes on purpose. */
  expectedConsoleError: [null, { option: true }],

  /** Fails the test on any other console error, and on a request to another host. */
  async page({ page, expectedConsoleError }, provide) {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.route(
      (url) => url.hostname !== LOOPBACK_HOST,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await provide(page);

    expect(errors.filter((error) => !expectedConsoleError?.test(error))).toEqual([]);
    expect(externalUrls).toEqual([]);
  },

  /** A stub proxy that receives the page's requests to the dev proxy. */
  async stubProxy({ page }, provide) {
    const stubProxy = await startStubProxy();
    await routeProxyRequests(page, stubProxy.url);
    await provide(stubProxy);
    await stubProxy.close();
  },
});

/** Sends the requests that `page` makes to the dev proxy's port to `proxyUrl` instead. */
export function routeProxyRequests(page, proxyUrl) {
  return page.route(`http://${LOOPBACK_HOST}:${DEV_PROXY_PORT}/*`, (route) =>
    route.continue({ url: proxyUrl + new URL(route.request().url()).pathname }),
  );
}
