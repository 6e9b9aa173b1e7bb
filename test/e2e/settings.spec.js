import { readFileSync } from 'node:fs';

import { getButton, openApp, tapButton } from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { PROBLEMS } from '../support/content.js';
import { createSolvedProgressById } from '../support/storedData.js';

test('keeps the reminder and its time after a reload', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await page.getByText('Daily reminder').tap();
  await tapButton(page, /^Time, /);
  await tapButton(page, 'Increase hours');
  await tapButton(page, 'Increase minutes');
  await tapButton(page, 'Save');

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  await expect(getButton(page, /^Time, 10:05/)).toBeVisible();
});

test('reverts the toggle when the dev entry denies notifications', async ({ page }) => {
  await openApp(page, { route: '/settings?notifications=denied' });

  await page.getByRole('switch').tap();

  await expect(getButton(page, 'Open system settings')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('returns Home to day 1 after a reset', async ({ page }) => {
  await openApp(page, { storedData: { progress: createSolvedProgressById(PROBLEMS.slice(0, 4)) } });
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await tapButton(page, /^Reset progress/);
  await tapButton(page, 'Erase progress');
  await tapButton(page, 'Done');

  await page.getByRole('tab', { name: 'Home' }).tap();
  await expect(getButton(page, 'Start day 1')).toBeVisible();
});

test('shows the version of the app', async ({ page }) => {
  const { version } = JSON.parse(readFileSync('app/package.json', 'utf8'));

  await openApp(page, { route: '/settings' });

  await expect(page.getByText(`Refill ${version}`)).toBeVisible();
});
