import { findAccessibilityViolations } from '../support/browser/accessibility.js';
import {
  getButton,
  openApp,
  solveProblem,
  tapButton,
  tapTokens,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getAnswers, LONGEST_PROBLEM, PROBLEMS } from '../support/content.js';
import { createSolvedProgressById } from '../support/storedData.js';

test('a solved problem is still solved after a reload', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Start day 1');
  await solveProblem(page, 'best-time-to-buy-and-sell-stock');

  await page.goto('/problems');

  await expect(getButton(page, /^Best Time to Buy and Sell Stock, Easy, Solved/)).toBeVisible();
});

test('a problem can be solved with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { route: '/problem/two-sum' });
  await solveProblem(page, 'two-sum');

  await expect(page.getByText('Solved!')).toBeVisible();
});

test.describe('the plan card on day 21', () => {
  test.beforeEach(async ({ page }) => {
    const progress = createSolvedProgressById(PROBLEMS.slice(0, 60));
    await openApp(page, { storedData: { progress } });
    await tapButton(page, /^30-day plan/);
  });

  test('opens the list at that day', async ({ page }) => {
    await expect(page.getByRole('heading', { name: /^Day 21/ })).toBeInViewport();
  });

  test('returns to that day after a filter has hidden it', async ({ page }) => {
    await page.getByRole('radio', { name: 'Solved' }).tap();
    await page.getByRole('tab', { name: 'Home' }).tap();
    await tapButton(page, /^30-day plan/);

    await expect(page.getByRole('heading', { name: /^Day 21/ })).toBeInViewport();
  });
});

for (const route of ['/', '/problems', '/problem/two-sum']) {
  test(`${route} has no serious accessibility finding`, async ({ page }) => {
    await openApp(page, { route });
    await page.getByRole('heading').first().waitFor();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}

test('offers to scroll to the first blank until it is in view', async ({ page }) => {
  await openApp(page, { route: `/problem/${LONGEST_PROBLEM.id}` });

  await tapButton(page, 'Go to blank 1');

  await expect(getButton(page, /^Blank 1/)).toBeInViewport({ ratio: 0.99 });
  await expect(getButton(page, 'Go to blank 1')).toBeHidden();
});

test('offers to scroll back to the next blank after the learner scrolls away', async ({ page }) => {
  await openApp(page, { route: `/problem/${LONGEST_PROBLEM.id}` });
  await tapTokens(page, getAnswers(LONGEST_PROBLEM.id).slice(0, 1));
  await expect(getButton(page, /^Blank 2/)).toBeInViewport({ ratio: 0.99 });
  // Hovering waits until the scroll has stopped.
  await getButton(page, /^Blank 2/).hover();

  await page.mouse.wheel(0, -2000);

  await expect(getButton(page, 'Go to blank 2')).toBeVisible();
});

test.describe('on a 320×568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the wrong blank stays in view beside its outcome', async ({ page }) => {
    await openApp(page, { route: '/problem/two-sum' });
    await tapTokens(page, getAnswers('two-sum').with(0, 'target + nums[i]'));
    await tapButton(page, 'Check');

    await expect(page.getByText('Blank 1 gives a wrong result')).toBeInViewport({ ratio: 0.99 });
    await expect(getButton(page, /^Blank 1/)).toBeInViewport({ ratio: 0.99 });
  });
});
