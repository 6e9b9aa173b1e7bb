import { getButton, openApp, tapButton } from '../support/browser/actions.js';
import {
  getCurrentCard,
  startRefreshSession,
  swipeUp,
  waitForStationaryCard,
} from '../support/browser/feedActions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { createTrickyReviews, FIRST_CARDS, LONGEST_CARD } from '../support/flashcards.js';

function getLastText(page) {
  return getCurrentCard(page).locator('[dir=auto]').last();
}

async function swipeThroughCards(page, cards) {
  for (const { title } of cards) {
    await expect(getCurrentCard(page).getByRole('heading')).toHaveText(title);
    await swipeUp(page);
  }
}

test('finishes a session with touch swipes while offline', async ({ page, context }) => {
  await openApp(page);
  await tapButton(page, 'Start Refresh');
  await context.setOffline(true);
  await startRefreshSession(page, 5);
  await expect(getButton(page, 'Needs connection')).toBeVisible();

  await swipeThroughCards(page, FIRST_CARDS.slice(0, 5));

  await expect(page.getByText('Session complete')).toBeVisible();
  await expect(page.getByLabel('5 cards seen')).toBeVisible();
});

test('counts no further card as seen when the window grows', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await openApp(page, { route: '/refresh/feed' });
  await getCurrentCard(page).waitFor();
  await tapButton(page, 'Next');
  await page.getByText('2 of 10').waitFor();
  await waitForStationaryCard(page);

  await page.setViewportSize({ width: 390, height: 1000 });
  await expect(getLastText(page)).toBeInViewport();
  await tapButton(page, 'Close');

  await expect(page.getByLabel('2 cards seen')).toBeVisible();
});

test('opens a card from the results of a typed query', async ({ page }) => {
  await openApp(page, { route: '/refresh' });
  await page.getByRole('searchbox').pressSequentially('component bean');
  // The last term is highlighted only in the final results, which no longer reorder.
  await page.getByText('Bean', { exact: true }).first().waitFor();
  await tapButton(page, '@Component vs @Bean, Spring Core');

  await expect(getCurrentCard(page).getByRole('heading')).toHaveText('@Component vs @Bean');
});

test.describe('the longest card at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    const cardReviews = createTrickyReviews([LONGEST_CARD]);
    await openApp(page, { route: '/refresh/feed', storedData: { cardReviews } });
    await page.getByText('Scroll for more').first().waitFor();
  });

  test('scrolls to its last line without paging the deck', async ({ page }) => {
    const lastText = getLastText(page);
    await expect(lastText).not.toBeInViewport({ ratio: 0.99 });

    await expect(async () => {
      await swipeUp(page);
      await expect(lastText).toBeInViewport({ ratio: 0.99, timeout: 1000 });
    }).toPass();
    // A swipe at the end of the content must not reach the deck either.
    await swipeUp(page);

    await expect(getCurrentCard(page).getByRole('heading')).toHaveText(LONGEST_CARD.title);
    await tapButton(page, 'Close');
    await expect(page.getByLabel('1 card seen')).toBeVisible();
  });

  test('advances to the next card with the Next button', async ({ page }) => {
    await tapButton(page, 'Next');

    await expect(page.getByText('2 of 10')).toBeVisible();
  });
});
