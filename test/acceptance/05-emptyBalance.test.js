import { getButton, pressSheetButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { emitAdEvents, getShownBalance, setUpStubProxy } from '../support/tutorActions';
import { createWallet } from '../support/tutorData';

const stubProxy = setUpStubProxy();

describe('Acceptance check 5: empty balance', () => {
  let services;

  beforeEach(async () => {
    const storedData = { wallet: createWallet({ hintBalance: 0 }) };
    services = await renderApp({ route: '/problem/two-sum', proxyUrl: stubProxy.url, storedData });
    await pressSheetButton('Get hint');
  });

  it('offers the ad in the hint sheet', () => {
    expect(getButton('Watch ad for +3 hints')).toBeEnabled();
  });

  it('gives a balance of 3 for a completed ad', async () => {
    await pressSheetButton('Watch ad for +3 hints');

    await emitAdEvents(services.adService, 'rewardEarned', 'closed');

    expect(getShownBalance()).toBe(3);
    expect(getButton('Get nudge · 1 hint')).toBeEnabled();
  });
});
