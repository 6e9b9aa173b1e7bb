import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/findChromium.js';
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
    // Selects Chromium's software compositor, because a CI machine has no GPU.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: { command: 'node test/servePreview.js', url: PREVIEW_URL, timeout: 600_000 },
});
