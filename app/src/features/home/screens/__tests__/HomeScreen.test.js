import { screen } from '@testing-library/react-native';

import { pressButton, pressTokens, solveProblem } from '../../../../../../test/support/actions';
import { getProblem } from '../../../../../../test/support/content';
import { reopenAppAt } from '../../../../../../test/support/device';
import { CARDS, createTrickyReviews } from '../../../../../../test/support/flashcards';
import { advanceTime, relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../../../../test/support/storedData';

describe('Continue', () => {
  beforeEach(() => renderApp({ route: '/problem/two-sum' }));

  it('reopens the last open problem with its tokens after a relaunch', async () => {
    await pressTokens(['target - nums[i]']);
    await relaunchApp();
    await pressButton('Continue');

    expect(screen.getByLabelText('Blank 1 of 4, target - nums[i]')).toBeOnTheScreen();
  });

  it('counts the filled blanks after going back', async () => {
    await pressTokens(['target - nums[i]', 'seen.get(diff)']);
    await pressButton('Back');

    expect(screen.getByText('2 of 4 blanks filled')).toBeOnTheScreen();
  });

  it('opens the next unsolved problem when the last open one is solved', async () => {
    await solveProblem('two-sum');
    await relaunchApp();
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Longest Consecutive Sequence' })).toBeOnTheScreen();
  });
});

describe('after a first-try solve on January 11', () => {
  beforeEach(async () => {
    await renderApp({ route: '/problem/two-sum' });
    await solveProblem('two-sum');
    await relaunchApp();
  });

  it('starts a streak', () => {
    expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-11T20:00:00', /^You’re done for today/],
    ['2027-01-12T08:00:00', /today to keep your streak/],
  ])('says at %s whether the streak still needs practice', async (dateTime, expectedMessage) => {
    await reopenAppAt(dateTime);
    await pressButton('1-day streak');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('ends the streak after a missed day', async () => {
    await reopenAppAt('2027-01-13T08:00:00');

    expect(screen.queryByLabelText(/streak/)).toBeNull();
  });

  it('offers the review at midnight with the app open', async () => {
    await reopenAppAt('2027-01-13T23:59:59');
    await advanceTime(1000);

    expect(screen.getByText('1 problem due for review')).toBeOnTheScreen();
  });

  it('completes the review from Home', async () => {
    await reopenAppAt('2027-01-14T08:00:00');
    await pressButton(/Solve again/);
    await solveProblem('two-sum');

    expect(screen.getByText('Review in 7 days')).toBeOnTheScreen();
  });

  it('keeps the problem solved when its review fails', async () => {
    await reopenAppAt('2027-01-14T08:00:00');
    await pressButton(/Solve again/);
    await pressTokens(['target + nums[i]']);
    await pressButton('Check');
    await pressButton('Back');

    expect(screen.getByText('1/87')).toBeOnTheScreen();
  });
});

it('opens due reviews one after another', async () => {
  const review = { firstTryCount: 0, dueDate: '2027-01-11' };
  const progress = createSolvedProgressById(['sort-colors', 'two-sum'].map(getProblem), { review });
  await renderApp({ storedData: { progress } });
  await pressButton(/Solve again/);
  await solveProblem('sort-colors');
  await pressButton('Next review');

  expect(screen.getByRole('button', { name: 'seen.get(diff)' })).toBeOnTheScreen();
});

it('counts the tricky cards that are due', async () => {
  await renderApp({ storedData: { cardReviews: createTrickyReviews(CARDS.slice(0, 3)) } });

  expect(screen.getByText('3 tricky cards due')).toBeOnTheScreen();
});
