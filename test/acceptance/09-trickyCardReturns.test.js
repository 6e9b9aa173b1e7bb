import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { layOutDeck, pressTricky, startRefreshSession, swipeUp } from '../support/feedActions';
import { FIRST_CARDS } from '../support/flashcards';
import { relaunchApp, renderApp } from '../support/renderApp';

const FLAGGED_CARD = FIRST_CARDS[2];

describe('Acceptance check 9: tricky card returns', () => {
  beforeEach(async () => {
    await renderApp({ route: '/refresh' });
    await startRefreshSession(5);
    await swipeUp(2);
    await pressTricky();
    await swipeUp(3);
  });

  it('shows the flagged card first in the next session', async () => {
    await pressButton('Another 5 cards');
    await layOutDeck();

    expect(screen.getByRole('heading')).toHaveTextContent(FLAGGED_CARD.title);
  });

  it('shows the flagged card first after a relaunch', async () => {
    await relaunchApp({ route: '/refresh' });
    await startRefreshSession(5);

    expect(screen.getByRole('heading')).toHaveTextContent(FLAGGED_CARD.title);
  });
});
