import { screen } from '@testing-library/react-native';

import { getButton, pressSheetButton } from '../../../../../../test/support/actions';
import { reopenAppAt } from '../../../../../../test/support/device';
import { advanceTime, renderApp } from '../../../../../../test/support/renderApp';
import { emitAdEvents, getShownBalance } from '../../../../../../test/support/tutorActions';
import { createWallet } from '../../../../../../test/support/tutorData';

function renderHome(walletFields) {
  return renderApp({ storedData: { wallet: createWallet(walletFields) } });
}

describe('the daily grant', () => {
  it('happens at launch', async () => {
    await renderHome({ hintBalance: 3, dailyGrantDate: '2027-01-10' });

    expect(getShownBalance()).toBe(8);
  });

  it('happens on foreground', async () => {
    await renderHome({ hintBalance: 0 });

    await reopenAppAt('2027-01-12T08:00:00');

    expect(getShownBalance()).toBe(5);
  });

  it('happens at local midnight with the app open', async () => {
    jest.setSystemTime(new Date('2027-01-11T23:59:58'));
    await renderHome({ hintBalance: 0 });
    expect(getShownBalance()).toBe(0);

    await advanceTime(2000);

    expect(getShownBalance()).toBe(5);
  });
});

describe('the balance details', () => {
  it('explain the allowance and offer the ad at 17 hints', async () => {
    await renderHome({ hintBalance: 17 });

    await pressSheetButton('17 hints');

    expect(screen.getByText(/Back to 5 at midnight/)).toBeOnTheScreen();
    expect(getButton('Watch ad for +3 hints')).toBeEnabled();
  });

  it('offer no ad at 18 hints', async () => {
    await renderHome({ hintBalance: 18 });

    await pressSheetButton('18 hints');

    expect(getButton('You have plenty of hints')).toBeDisabled();
  });

  it('say that an ad failed, and offer it again', async () => {
    const { adService } = await renderHome({ hintBalance: 1 });
    await pressSheetButton('1 hint');
    await pressSheetButton('Watch ad for +3 hints');

    await emitAdEvents(adService, 'failed');

    expect(screen.getByText('The ad couldn’t play. Try again.')).toBeOnTheScreen();
    expect(getButton('Watch ad for +3 hints')).toBeEnabled();
  });
});
