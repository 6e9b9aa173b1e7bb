import { screen } from '@testing-library/react-native';

import { solveProblem } from '../support/actions';
import { disconnectNetwork } from '../support/device';
import { startRefreshSession, swipeUp } from '../support/feedActions';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 7: offline practice', () => {
  beforeEach(async () => {
    await disconnectNetwork();
  });

  it('solves a problem', async () => {
    await renderApp({ route: '/problem/two-sum' });
    await solveProblem('two-sum');

    expect(screen.getByText('Solved!')).toBeOnTheScreen();
  });

  it('runs a Refresh session', async () => {
    await renderApp({ route: '/refresh' });
    await startRefreshSession(5);
    await swipeUp(5);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  it('shows "Needs connection" in place of Ask AI', async () => {
    await renderApp({ route: '/refresh' });
    await startRefreshSession(5);

    expect(screen.getByRole('button', { name: 'Needs connection' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ask AI' })).not.toBeOnTheScreen();
  });
});
