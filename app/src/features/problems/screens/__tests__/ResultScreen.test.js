import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressSheetButton,
  pressTokens,
  solveProblem,
} from '../../../../../../test/support/actions';
import { getAnswers, getProblem, PROBLEMS } from '../../../../../../test/support/content';
import { relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../../../../test/support/storedData';

const ROUTE = '/problem/two-sum';

describe('the explanation', () => {
  beforeEach(() => {
    const progress = createSolvedProgressById([getProblem('two-sum')]);
    return renderApp({ route: `${ROUTE}/result`, storedData: { progress } });
  });

  it('says why the solution works', () => {
    expect(screen.getByText(/needs one specific complement/)).toBeOnTheScreen();
  });

  it('gives the answer of a blank', () => {
    expect(screen.getByText('seen.put(nums[i], i)')).toBeOnTheScreen();
  });

  it('gives the time complexity', () => {
    expect(screen.getByLabelText('O(n) time')).toBeOnTheScreen();
  });
});

describe('after a first-try solve', () => {
  beforeEach(async () => {
    await renderApp({ route: ROUTE });
    await solveProblem('two-sum');
  });

  it('says that it was a first try', () => {
    expect(screen.getByText('First try')).toBeOnTheScreen();
  });

  it('shows the finished code when the result is closed', async () => {
    await pressButton('Close');

    expect(screen.getAllByLabelText(/^Blank .*, correct$/)).toHaveLength(4);
  });

  it('keeps the finished code when a blank is tapped', async () => {
    await pressButton('Close');
    await pressButton(/^Blank 1/);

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

  it('ignores a Check that is the second tap of a double tap on "Next problem"', async () => {
    await pressButton('Next problem');
    await pressButton('Check');

    expect(screen.queryByText(/still empty/)).toBeNull();
  });

  it('goes back to Home from the next problem', async () => {
    await pressButton('Next problem');
    await pressButton('Back');

    expect(screen.getByText('1/87')).toBeOnTheScreen();
  });
});

it('does not call a solve first-try when a wrong check preceded a relaunch', async () => {
  await renderApp({ route: ROUTE });
  await pressTokens(['target + nums[i]']);
  await pressButton('Check');
  await relaunchApp({ route: ROUTE });
  await pressButton('Reset');
  await solveProblem('two-sum');

  expect(screen.getByText('Review tomorrow')).toBeOnTheScreen();
});

describe('after a solve during which the chat was opened', () => {
  beforeEach(async () => {
    await renderApp({ route: ROUTE });
    await pressSheetButton('Get hint');
    await pressSheetButton('Ask AI a question');
    await pressButton('Back');
    await solveProblem('two-sum');
  });

  it('says "With help" in place of "First try"', () => {
    expect(screen.getByText('With help')).toBeOnTheScreen();
    expect(screen.queryByText('First try')).toBeNull();
  });

  it('schedules the review for the next day', () => {
    expect(screen.getByText('Review tomorrow')).toBeOnTheScreen();
  });
});

it('stays open when a double tap on Check lands on "Next problem"', async () => {
  await renderApp({ route: ROUTE });
  await pressTokens(getAnswers('two-sum'));
  await pressButton('Check');
  await pressButton('Next problem');

  expect(screen.getByText('Solved!')).toBeOnTheScreen();
});

it('says when a solve completes its day', async () => {
  const progress = createSolvedProgressById(PROBLEMS.slice(0, 2));
  await renderApp({ route: '/problem/sort-colors', storedData: { progress } });
  await solveProblem('sort-colors');

  expect(screen.getByText('Day 1 complete')).toBeOnTheScreen();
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
