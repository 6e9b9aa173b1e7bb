import { findAccessibilityViolations } from './accessibility.js';
import { expect, test } from './fixtures.js';

// Longer than the app's longest one-off animation.
const ANIMATION_DELAY_MS = 1000;

/** Saves `page` as screenshots/<project>/<name>.png, and checks that state with axe. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });

  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}
