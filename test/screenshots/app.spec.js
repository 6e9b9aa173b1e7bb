import { openApp, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';

test('an unknown route', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page, { route: '/missing' });
  await captureScreen(page, 'app-not-found');
});

test('a storage read error', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      throw new Error(`Read of "${key}" failed`);
    };
  });
  await openApp(page);
  await captureScreen(page, 'app-storage-error');
});

test('damaged data', async ({ page }) => {
  await openApp(page, { storedData: { progress: { 'two-sum': null } } });
  await captureScreen(page, 'app-damaged-data');
});

test.describe('without a built-in that the Problem screen calls', () => {
  test.use({ expectedConsoleError: /trimStart is not a function/ });

  test('a render error', async ({ page }) => {
    await openApp(page);
    await page.getByText('0/87').waitFor();
    await page.evaluate(() => {
      delete String.prototype.trimStart;
    });
    await tapButton(page, 'Start day 1');
    await captureScreen(page, 'app-render-error');
  });
});
