import { openApp, tapButton } from './actions.js';
import { startRefreshSession } from './feedActions.js';
import { createTrickyReviews } from '../flashcards.js';

const SESSION_LENGTH = 20;

/**
 * Pages through the feed until it has shown all of `cards`, and resolves to one
 * `{ title, overflowHeight, brokenWords }` for each.
 */
export async function measureCards(page, cards) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, {
    route: '/refresh',
    storedData: { cardReviews: createTrickyReviews(cards) },
  });
  await startRefreshSession(page, SESSION_LENGTH);

  const measurements = [];
  while (measurements.length < cards.length) {
    measurements.push(...(await page.evaluate(measureDeck, SESSION_LENGTH)));
    await tapButton(page, `Another ${SESSION_LENGTH} cards`);
  }
  return measurements;
}

// Runs in the page, because a round trip for each card is several times slower.
async function measureDeck(cardCount) {
  async function waitForNextCard(previousCard) {
    await new Promise(requestAnimationFrame);
    const card = document.querySelector('article:not([aria-hidden=true] *, [inert] *)');
    return card && card !== previousCard ? card : waitForNextCard(previousCard);
  }

  function findBrokenWords(textNode) {
    return [...textNode.data.matchAll(/[^\s-]+/g)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word);
  }

  const measurements = [];
  let card = null;
  while (measurements.length < cardCount) {
    card = await waitForNextCard(card);
    const titleNode = card.querySelector('[role=heading]').firstChild;
    measurements.push({
      title: titleNode.data,
      overflowHeight: card.scrollHeight - card.clientHeight,
      brokenWords: findBrokenWords(titleNode),
    });
    document.querySelector('[aria-label=Next], [aria-label=Finish]').click();
  }
  return measurements;
}
