import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { startRefreshSession, swipeUp } from '../support/feedActions';
import { FIRST_CARDS } from '../support/flashcards';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 8: session length', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start Refresh');
    await startRefreshSession(5);
  });

  it.each([1, 5])('shows card %i of 5', async (cardNumber) => {
    await swipeUp(cardNumber - 1);

    expect(screen.getByText(`${cardNumber} of 5`)).toBeOnTheScreen();
    expect(screen.getByRole('heading')).toHaveTextContent(FIRST_CARDS[cardNumber - 1].title);
  });

  it('shows the summary after the fifth card', async () => {
    await swipeUp(5);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 cards seen')).toBeOnTheScreen();
  });
});
