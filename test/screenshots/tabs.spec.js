import { openApp, tapButton, tapTokens } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import { getAnswers, PROBLEMS } from '../support/content.js';
import { CARDS, createTrickyReviews } from '../support/flashcards.js';
import { createSolvedProgressById } from '../support/storedData.js';

const DUE_REVIEW = { firstTryCount: 1, dueDate: '2027-01-11' };

test('Home on a fresh install', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-fresh');
});

test('Home in progress', async ({ page }) => {
  const progress = createSolvedProgressById(PROBLEMS.slice(0, 4));
  const streak = { dayCount: 1, lastActiveDate: '2027-01-10' };
  await openApp(page, { storedData: { progress, streak } });
  await tapButton(page, 'Continue');
  await tapTokens(page, getAnswers(PROBLEMS[4].id).slice(0, 2));
  await tapButton(page, 'Back');
  await captureScreen(page, 'home-in-progress');

  await tapButton(page, '1-day streak');
  await captureScreen(page, 'home-streak-not-counted');
});

test('Home with reviews due', async ({ page }) => {
  const progress = {
    ...createSolvedProgressById(PROBLEMS.slice(0, 23)),
    ...createSolvedProgressById(PROBLEMS.slice(0, 2), { review: DUE_REVIEW }),
  };
  const streak = { dayCount: 6, lastActiveDate: '2027-01-11' };
  const cardReviews = createTrickyReviews(CARDS.slice(0, 3));
  await openApp(page, { storedData: { progress, streak, cardReviews } });
  await captureScreen(page, 'home-reviews-due');

  await tapButton(page, '6-day streak');
  await captureScreen(page, 'home-streak-counted');
});

test('Home with every problem solved', async ({ page }) => {
  await openApp(page, { storedData: { progress: createSolvedProgressById(PROBLEMS) } });
  await captureScreen(page, 'home-complete');
});

test('Problems', { tag: '@tablet' }, async ({ page }) => {
  const progress = {
    ...createSolvedProgressById(PROBLEMS.slice(0, 4)),
    ...createSolvedProgressById(PROBLEMS.slice(1, 2), { hasStar: true }),
    ...createSolvedProgressById(PROBLEMS.slice(2, 3), { review: DUE_REVIEW }),
    ...createSolvedProgressById(PROBLEMS.slice(4, 5), { status: 'in_progress' }),
  };
  await openApp(page, { route: '/problems', storedData: { progress } });
  await captureScreen(page, 'problems-all');

  await page.getByRole('radio', { name: 'Hard' }).tap();
  await captureScreen(page, 'problems-filtered');

  await page.getByRole('radio', { name: 'Solved' }).tap();
  await captureScreen(page, 'problems-no-match');
});
