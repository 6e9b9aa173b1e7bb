import { screen } from '@testing-library/react-native';

import { getButton } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  getShownBalance,
  setUpStubProxy,
  submitQuestion,
  waitUntil,
} from '../support/tutorActions';

const TIMEOUT_TOAST = 'The tutor took too long. Your hint was refunded.';

const stubProxy = setUpStubProxy();

describe('Acceptance check 12: AI timeout', () => {
  beforeEach(async () => {
    stubProxy.setMode('hang');
    await renderApp({ route: '/problem/two-sum/chat', proxyUrl: stubProxy.url });
    await submitQuestion('Why a map?');
    await waitUntil(() => stubProxy.requests.length === 1);
  });

  it('keeps the hint reserved until 20 s have passed', async () => {
    await advanceTime(19_999);

    expect(screen.queryByText(TIMEOUT_TOAST)).toBeNull();
    expect(getShownBalance()).toBe(4);
  });

  it('shows a failure toast and refunds the hint after 20 s', async () => {
    await advanceTime(20_000);

    expect(screen.getByText(TIMEOUT_TOAST)).toBeOnTheScreen();
    expect(getShownBalance()).toBe(5);
    expect(getButton('Retry')).toBeEnabled();
  });
});
