import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressSheetButton } from '../../../../../test/support/actions';
import { advanceTime, renderApp } from '../../../../../test/support/renderApp';
import { showToast } from '../../services/toast';

const MESSAGE = 'The request failed';

beforeEach(() => renderApp({ route: '/problem/two-sum' }));

it('hides a toast on a tap', () => {
  act(() => showToast(MESSAGE));

  fireEvent.press(screen.getByText(MESSAGE));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('shows a toast above an open sheet after an earlier toast has expired', async () => {
  act(() => showToast('An earlier toast'));
  await pressSheetButton('Get hint');
  await advanceTime(5000);

  act(() => showToast(MESSAGE));

  const sheet = within(screen.getAllByLabelText('AI tutor')[0]);
  expect(sheet.getByText(MESSAGE)).toBeOnTheScreen();
});

it('leaves no copy of a toast under a sheet that opens', async () => {
  act(() => showToast(MESSAGE));

  await pressSheetButton('Get hint');

  expect(screen.getAllByText(MESSAGE, { includeHiddenElements: true })).toHaveLength(1);
});

it('keeps a toast when its sheet closes', async () => {
  await pressSheetButton('Get hint');
  act(() => showToast(MESSAGE));

  await pressSheetButton('Close');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
