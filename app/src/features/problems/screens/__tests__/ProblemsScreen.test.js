import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../../../test/support/actions';
import { getProblem } from '../../../../../../test/support/content';
import { reopenAppAt } from '../../../../../../test/support/device';
import { renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgress } from '../../../../../../test/support/storedData';

function getRowLabels() {
  const rows = screen.getAllByLabelText(/, (Easy|Medium|Hard), /);
  return rows.map((row) => row.props.accessibilityLabel).sort();
}

beforeEach(() => {
  const progress = {
    'two-sum': createSolvedProgress(getProblem('two-sum'), { hasStar: true }),
    'sort-colors': createSolvedProgress(getProblem('sort-colors')),
  };
  return renderApp({ route: '/problems', storedData: { progress } });
});

it('counts the solved problems', () => {
  expect(screen.getByText('2 of 87 solved')).toBeOnTheScreen();
});

it('filters by status', async () => {
  await pressControl('radio', 'Solved');

  expect(getRowLabels()).toEqual([
    'Sort Colors, Medium, Solved',
    'Two Sum, Easy, Solved first try',
  ]);
});

it('combines the difficulty and status filters', async () => {
  await pressControl('radio', 'Solved');
  await pressControl('radio', 'Medium');

  expect(getRowLabels()).toEqual(['Sort Colors, Medium, Solved']);
});

it('shows the progress of the whole day while a filter hides some of its problems', async () => {
  await pressControl('radio', 'Solved');

  expect(screen.getByLabelText('Day 1 progress')).toHaveAccessibilityValue({ now: 1, max: 3 });
});

it('restores the list with "Clear filters" when nothing matches', async () => {
  await pressControl('radio', 'Solved');
  await pressControl('radio', 'Hard');
  await pressButton('Clear filters');

  expect(getRowLabels()).toContain('Maximum Subarray, Medium, Not started');
});

it('opens a problem that is due as a review', async () => {
  await reopenAppAt('2099-01-01T09:00:00');
  await pressButton('Sort Colors, Medium, Solved · review due');

  expect(screen.getByLabelText(/^Blank 1 of \d, empty/)).toBeOnTheScreen();
});
