import { openApp, solveProblem, tapButton, tapTokens } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import { getAnswers, getProblem, LONGEST_PROBLEM, PROBLEMS } from '../support/content.js';
import { createSolvedProgressById } from '../support/storedData.js';

const TWO_SUM = getProblem('two-sum');
const ANSWERS = getAnswers('two-sum');

test('from empty to solved', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page, { route: '/problem/two-sum' });
  await captureScreen(page, 'problem-empty');

  await tapTokens(page, ANSWERS.slice(0, 1));
  await captureScreen(page, 'problem-filling');

  await tapTokens(page, [...ANSWERS.slice(1, 3), 'seen.put(i, nums[i])']);
  await tapButton(page, 'Check');
  await captureScreen(page, 'problem-wrong');

  await tapButton(page, /^Blank 4/);
  await tapTokens(page, ANSWERS.slice(3));
  await tapButton(page, 'Check');
  await captureScreen(page, 'problem-solved');

  await tapButton(page, 'Close');
  await captureScreen(page, 'problem-finished-code');
});

test('wrong and missing blanks', async ({ page }) => {
  await openApp(page, { route: '/problem/two-sum' });
  await tapTokens(page, ['target + nums[i]', 'seen.put(i, nums[i])']);
  await tapButton(page, 'Check');
  await captureScreen(page, 'problem-wrong-and-missing');

  await tapButton(page, 'Next wrong blank');
  await captureScreen(page, 'problem-compile-error');
});

test('reopened after a solve', async ({ page }) => {
  const progress = createSolvedProgressById([TWO_SUM]);
  await openApp(page, { route: '/problem/two-sum', storedData: { progress } });
  await captureScreen(page, 'problem-reopened');
});

test('review', async ({ page }) => {
  const review = { firstTryCount: 0, dueDate: '2027-01-05' };
  const progress = createSolvedProgressById([TWO_SUM], { review });
  await openApp(page, { route: '/problem/two-sum?mode=review', storedData: { progress } });
  await captureScreen(page, 'problem-review');

  await solveProblem(page, 'two-sum');
  await captureScreen(page, 'problem-first-try');
});

test('a solve with help that completes its day', async ({ page }) => {
  const round = { kind: 'first', checkCount: 3, isAssisted: true, isFinished: true };
  const review = { firstTryCount: 0, dueDate: '2027-01-12' };
  const progress = createSolvedProgressById(PROBLEMS.slice(0, 3), { round, review });
  await openApp(page, { route: '/problem/sort-colors/result', storedData: { progress } });
  await captureScreen(page, 'problem-day-complete');
});

test('the longest problem', async ({ page }) => {
  await openApp(page, { route: `/problem/${LONGEST_PROBLEM.id}` });
  await captureScreen(page, 'problem-longest');

  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'problem-longest-scrolled');

  await tapTokens(page, getAnswers(LONGEST_PROBLEM.id).slice(0, -1));
  await captureScreen(page, 'problem-longest-filling');
});

test('offline', async ({ page }) => {
  await openApp(page, { route: '/problem/two-sum' });
  await tapTokens(page, ANSWERS.slice(0, 1));
  await page.context().setOffline(true);
  await captureScreen(page, 'problem-offline');
});
