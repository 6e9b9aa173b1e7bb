import { openApp, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getProblem } from '../support/content.js';
import { createSolvedProgressById } from '../support/storedData.js';

/** Opens the trace of `problemId` and moves the slider to `fraction` of its length. */
async function openTrace(page, problemId, fraction) {
  await openApp(page, {
    route: `/problem/${problemId}/trace`,
    storedData: { progress: createSolvedProgressById([getProblem(problemId)]) },
  });
  const slider = page.getByRole('slider');
  await expect(slider).toBeVisible();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: fraction * (width - 1), y: height / 2 } });
}

const STATES = [
  ['array', 'sort-colors', 0.5],
  ['string', 'longest-substring-without-repeating-characters', 0.6],
  ['stack', 'valid-parentheses', 0.5],
  ['queue', 'binary-tree-level-order-traversal', 0.5],
  ['heap', 'find-median-from-data-stream', 0.7],
  ['linked-list', 'reverse-nodes-in-k-group', 0.7],
  ['doubly-linked-list', 'lru-cache', 0.75],
  ['tree', 'lowest-common-ancestor-of-a-binary-tree', 0.55],
  ['trie', 'implement-trie-prefix-tree', 0.7],
  ['graph', 'clone-graph', 0.6],
  ['grid', 'longest-common-subsequence', 0.7],
  ['sudoku', 'sudoku-solver', 0.6],
];

for (const [name, problemId, fraction] of STATES) {
  test(name, async ({ page }) => {
    await openTrace(page, problemId, fraction);
    await captureScreen(page, `trace-${name}`);

    await expect(page.getByLabel(/^Current line/).first()).toBeInViewport();
  });
}

test('map', { tag: '@tablet' }, async ({ page }) => {
  await openTrace(page, 'two-sum', 0.72);
  await captureScreen(page, 'trace-map');
});

test('recursion', async ({ page }) => {
  await openTrace(page, 'maximum-depth-of-binary-tree', 0.47);
  await captureScreen(page, 'trace-recursion');

  await tapButton(page, /^Call stack/);
  await captureScreen(page, 'trace-call-stack');
});

test('last step', async ({ page }) => {
  await openTrace(page, 'reverse-linked-list', 1);
  await captureScreen(page, 'trace-last-step');
});

test('last step with a long result', async ({ page }) => {
  await openTrace(page, 'sudoku-solver', 1);
  await captureScreen(page, 'trace-long-result');
});
