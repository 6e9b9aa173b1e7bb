import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../../../test/support/actions';
import { relaunchApp, renderApp } from '../../../../../../test/support/renderApp';

beforeEach(() => renderApp({ route: '/settings' }));

describe('the theme', () => {
  beforeEach(() => pressButton(/Theme/));

  it('defaults to the system theme', () => {
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('applies a selection at once', async () => {
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: '#F0F8F8' });
  });

  it('keeps a selection after a relaunch', async () => {
    await pressControl('radio', 'Dark');

    await relaunchApp({ route: '/settings' });

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F0F8F8' });
  });
});

it('says in the privacy note what a request sends', () => {
  expect(
    screen.getByText(/recent messages.*as you’ve filled it.*AI model.*install ID/),
  ).toBeOnTheScreen();
});
