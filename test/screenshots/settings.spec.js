import { openApp, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';

test('Settings', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await captureScreen(page, 'settings-reminder-off');

  await page.getByRole('switch').tap();
  await captureScreen(page, 'settings-reminder-on');

  await tapButton(page, /^Time, /);
  await captureScreen(page, 'settings-time-picker');
});

test('Settings with notifications denied', async ({ page }) => {
  await openApp(page, { route: '/settings?notifications=denied' });
  await page.getByRole('switch').tap();
  await captureScreen(page, 'settings-permission-denied');
});

test('Theme choice', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await tapButton(page, /^Theme/);
  await captureScreen(page, 'settings-theme');
});

test('Reset progress', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await tapButton(page, /^Reset progress/);
  await captureScreen(page, 'settings-reset-confirmation');

  await tapButton(page, 'Erase progress');
  await captureScreen(page, 'settings-reset-succeeded');
});

test('Reset progress with failing storage', async ({ page }) => {
  const streak = { dayCount: 6, lastActiveDate: '2027-01-11' };
  await openApp(page, { route: '/settings', storedData: { streak } });
  await tapButton(page, /^Reset progress/);
  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('removeItem failed');
    };
  });
  await tapButton(page, 'Erase progress');
  await page.getByText('The reset didn’t finish').waitFor();
  await captureScreen(page, 'settings-reset-failed');
});
