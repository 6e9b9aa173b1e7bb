import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './test/support/launchOptions.js';
import { PREVIEW_URL } from './test/support/previewServer.js';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Berlin',
    launchOptions: {
      ...LAUNCH_OPTIONS,
      // On a short-lived page, the optimizing compilers use more CPU time than they save.
      args: [...LAUNCH_OPTIONS.args, '--js-flags=--no-turbofan --no-maglev'],
    },
  },
  webServer: { command: 'node test/servePreview.js', url: PREVIEW_URL, timeout: 600_000 },
});
