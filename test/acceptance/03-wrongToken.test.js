import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressTab, pressTokens } from '../support/actions';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 3: wrong token', () => {
  beforeEach(async () => {
    await renderApp({ route: '/problem/two-sum' });
    await pressTokens(['target + nums[i]']);
    await pressButton('Check');
  });

  it('marks that blank wrong', () => {
    expect(screen.getByLabelText('Blank 1 of 4, target + nums[i], wrong')).toBeOnTheScreen();
  });

  it('keeps the problem in progress', async () => {
    await pressButton('Back');
    await pressTab('Problems');
    await pressControl('radio', 'In progress');

    expect(screen.getByLabelText('Two Sum, Easy, In progress')).toBeOnTheScreen();
  });
});
