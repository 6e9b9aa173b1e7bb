import { screen } from '@testing-library/react-native';

import { pressButton, solveProblem } from '../support/actions';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 2: correct solve', () => {
  beforeEach(async () => {
    await renderApp({ route: '/problems' });
    await pressButton(/^Best Time to Buy and Sell Stock/);
    await solveProblem('best-time-to-buy-and-sell-stock');
  });

  it('marks the problem solved', () => {
    expect(screen.getByText('Solved!')).toBeOnTheScreen();
  });

  it('shows the problem as solved on the Problems tab', async () => {
    await pressButton('Close');
    await pressButton('Back');

    expect(
      screen.getByLabelText(/^Best Time to Buy and Sell Stock, Easy, Solved/),
    ).toBeOnTheScreen();
  });
});
