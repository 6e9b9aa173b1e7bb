import { screen } from '@testing-library/react-native';

import { pressSheetButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { emitAdEvents, getShownBalance, setUpStubProxy } from '../support/tutorActions';
import { createWallet } from '../support/tutorData';

const stubProxy = setUpStubProxy();

describe('Acceptance check 6: ad closed early', () => {
  it('leaves the balance unchanged', async () => {
    const { adService } = await renderApp({
      route: '/problem/two-sum',
      proxyUrl: stubProxy.url,
      storedData: { wallet: createWallet({ hintBalance: 0 }) },
    });
    await pressSheetButton('Get hint');
    await pressSheetButton('Watch ad for +3 hints');

    await emitAdEvents(adService, 'closed');

    expect(adService.calls).toEqual(['load', 'show']);
    expect(getShownBalance()).toBe(0);
    expect(screen.getByText('5 of 5 ads left today')).toBeOnTheScreen();
  });
});
