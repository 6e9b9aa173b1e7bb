import { expect, test } from '../support/browser/fixtures.js';
import { measureCards } from '../support/browser/measureCards.js';
import { CARDS } from '../support/flashcards.js';

// A 390×844 phone reserves these for its status bar and home indicator. The browser has neither.
const TOP_INSET = 47;
const BOTTOM_INSET = 34;

const LONG_WORD_CARDS = CARDS.filter(({ title }) => /\S{14}/.test(title));

test('fits at least 90% of the cards on a 390×844 phone without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - TOP_INSET - BOTTOM_INSET });

  const measurements = await measureCards(page, CARDS);

  const fittingCards = measurements.filter(({ overflowHeight }) => overflowHeight === 0);
  expect(new Set(measurements.map(({ title }) => title)).size).toBe(200);
  expect(fittingCards.length).toBeGreaterThanOrEqual(180);
});

// The narrowest phones with the compact and with the regular title size.
for (const { width, height } of [
  { width: 320, height: 568 },
  { width: 360, height: 800 },
]) {
  test(`breaks no word of a title at a width of ${width} dp`, async ({ page }) => {
    await page.setViewportSize({ width, height });

    const measurements = await measureCards(page, LONG_WORD_CARDS);

    expect(measurements.flatMap(({ brokenWords }) => brokenWords)).toEqual([]);
  });
}
