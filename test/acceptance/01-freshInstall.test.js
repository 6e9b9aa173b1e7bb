import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

describe('Acceptance check 1: fresh install', () => {
  beforeEach(() => renderApp());

  it('shows 0/87 on Home', () => {
    expect(screen.getByText('0/87')).toBeOnTheScreen();
  });

  it('shows 5 hints on Home', () => {
    expect(screen.getByText('5 hints')).toBeOnTheScreen();
  });

  it('shows no sign-in prompt', () => {
    expect(screen.queryByText(/sign.?(in|up)|log.?in|account|password/i)).toBeNull();
  });
});
