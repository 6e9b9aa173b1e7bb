import { openApp, solveProblem, tapButton } from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { PROBLEMS } from '../support/content.js';

test.use({ viewport: { width: 320, height: 568 } });

// Playwright starts files in alphabetical order, so this long test runs beside all the others.
test('all 87 problems can be solved by tapping on a 320×568 screen', async ({ page }) => {
  test.setTimeout(900_000);
  await openApp(page);
  await tapButton(page, 'Start day 1');

  for (const problem of PROBLEMS) {
    await solveProblem(page, problem.id);
    await page.getByText('Solved!').waitFor();
    await tapButton(page, /^(Next problem|All 87 solved)$/);
  }

  await expect(page.getByText('87/87')).toBeVisible();
});
