import { screen } from '@testing-library/react-native';

import { pressSheetButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { STUB_HINT_TEXTS } from '../support/stubProxy';
import { getShownBalance, requestHint, setUpStubProxy } from '../support/tutorActions';

const stubProxy = setUpStubProxy();

function getEnabledLevelNames() {
  return screen
    .getAllByRole('button', { name: /^(Nudge|Hint|Pseudocode|Guided code)$/, disabled: false })
    .map((button) => button.props.accessibilityLabel);
}

describe('Acceptance check 4: hint order', () => {
  beforeEach(async () => {
    await renderApp({ route: '/problem/two-sum', proxyUrl: stubProxy.url });
    await pressSheetButton('Get hint');
  });

  it('enables only Nudge on a new problem', () => {
    expect(getEnabledLevelNames()).toEqual(['Nudge']);
  });

  it('enables Hint after Nudge is received', async () => {
    await requestHint('Nudge');

    expect(screen.getByText(STUB_HINT_TEXTS[1])).toBeOnTheScreen();
    expect(getEnabledLevelNames()).toEqual(['Nudge', 'Hint']);
  });

  it('drops the balance by 1', async () => {
    await requestHint('Nudge');

    expect(getShownBalance()).toBe(4);
  });
});
