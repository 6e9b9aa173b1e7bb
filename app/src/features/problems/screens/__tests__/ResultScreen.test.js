import { screen } from '@testing-library/react-native';

import { pressButton, solveProblem } from '../../../../../../test/support/actions';
import { PROBLEMS } from '../../../../../../test/support/content';
import { relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../../../../test/support/storedData';

const ROUTE = '/problem/two-sum';

describe('after a first-try solve', () => {
  beforeEach(async () => {
    await renderApp({ route: ROUTE });
    await solveProblem('two-sum');
  });

  it.each([
    ['that it was a first try', 'First try'],
    ['when the review is due', 'Review in 3 days'],
    ['why the solution works', /Each number has exactly one partner/],
    ['the answer of each blank', 'seen.put(nums[i], i)'],
  ])('shows %s', (_description, text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the time complexity', () => {
    expect(screen.getByLabelText('O(n) time')).toBeOnTheScreen();
  });

  it('shows the finished code when the result is closed', async () => {
    await pressButton('Close');

    expect(screen.getAllByLabelText(/^Blank .*, correct$/)).toHaveLength(4);
  });

  it('shows the finished code after a relaunch', async () => {
    await relaunchApp({ route: ROUTE });

    expect(screen.getAllByLabelText(/^Blank .*, correct$/)).toHaveLength(4);
  });

  it('opens the next unsolved problem in plan order', async () => {
    await pressButton('Next problem');

    expect(screen.getByText('Longest Consecutive Sequence')).toBeOnTheScreen();
  });

  it('goes back to Home from the next problem', async () => {
    await pressButton('Next problem');
    await pressButton('Back');

    expect(screen.getByText('1/87')).toBeOnTheScreen();
  });
});

it('does not call a solve first-try when a wrong check preceded a relaunch', async () => {
  await renderApp({ route: ROUTE });
  await pressButton('Check');
  await relaunchApp({ route: ROUTE });
  await solveProblem('two-sum');

  expect(screen.getByText('Review tomorrow')).toBeOnTheScreen();
});

it('leads to the completion state after the last problem', async () => {
  const progress = createSolvedProgressById(PROBLEMS.filter(({ id }) => id !== 'two-sum'));
  await renderApp({ route: ROUTE, storedData: { progress } });
  await solveProblem('two-sum');
  await pressButton('All 87 solved');

  expect(screen.getByText('You solved all 87!')).toBeOnTheScreen();
});

it('opens the problem when a link asks for the result of an unsolved one', async () => {
  await renderApp({ route: `${ROUTE}/result` });

  expect(screen.getByRole('button', { name: 'Check' })).toBeOnTheScreen();
});
