import { openApp, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { getCurrentCard, startRefreshSession, tapTricky } from '../support/browser/feedActions.js';
import { test } from '../support/browser/fixtures.js';
import { CARDS, createTrickyReviews, LONGEST_CARD } from '../support/flashcards.js';

const LONG_TITLE_CARD = CARDS.find(({ title }) => title.includes('BeanFactoryPostProcessor'));

function openWithTrickyCards(page, route, cards) {
  return openApp(page, { route, storedData: { cardReviews: createTrickyReviews(cards) } });
}

async function finishSession(page, sessionLength) {
  for (let cardNumber = 2; cardNumber <= sessionLength; cardNumber += 1) {
    await tapButton(page, 'Next');
    await page.getByText(`${cardNumber} of ${sessionLength}`, { exact: true }).waitFor();
  }
  await tapButton(page, 'Finish');
}

test('setup and search', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page, { route: '/refresh' });
  await captureScreen(page, 'refresh-first-use');

  await page.getByRole('searchbox').fill('kotlin coroutines');
  await captureScreen(page, 'refresh-no-match');

  await page.getByRole('searchbox').fill('Bean');
  await captureScreen(page, 'refresh-results');

  await tapButton(page, '@Component vs @Bean, Spring Core');
  await captureScreen(page, 'feed-single-card');
});

test('tricky cards due', { tag: '@tablet' }, async ({ page }) => {
  await openWithTrickyCards(page, '/refresh', CARDS.slice(1, 7));
  await captureScreen(page, 'refresh-tricky-due');

  await page.getByRole('radio', { name: /^5 cards/ }).tap();
  await captureScreen(page, 'refresh-tricky-full');

  await tapButton(page, 'Java Basics');
  await captureScreen(page, 'refresh-topic');
});

test('a session with flags', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page, { route: '/refresh' });
  await startRefreshSession(page, 5);
  await captureScreen(page, 'feed-with-code');

  await tapTricky(page);
  await captureScreen(page, 'feed-flagged');

  await finishSession(page, 5);
  await captureScreen(page, 'feed-summary-with-flags');
});

test('offline, left early', async ({ page, context }) => {
  await openApp(page, { route: '/refresh/feed' });
  await getCurrentCard(page).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'feed-offline');

  await tapButton(page, 'Close');
  await captureScreen(page, 'feed-summary-without-flags');
});

for (const [name, card] of [
  ['feed-without-code', CARDS.find(({ code }) => code === null)],
  ['feed-overflowing', LONGEST_CARD],
  ['feed-long-title', LONG_TITLE_CARD],
]) {
  test(name, async ({ page }) => {
    await openWithTrickyCards(page, '/refresh/feed', [card]);
    await captureScreen(page, name);
  });
}
