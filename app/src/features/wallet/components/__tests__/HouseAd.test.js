import { screen } from '@testing-library/react-native';

import { createHouseAdService, HouseAdHost } from '../..';
import { pressButton, pressSheetButton } from '../../../../../../test/support/actions';
import { setAppState } from '../../../../../../test/support/device';
import { advanceTime, relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { getShownBalance } from '../../../../../../test/support/tutorActions';

beforeEach(async () => {
  await renderApp({ adService: createHouseAdService(), AdHost: HouseAdHost });
  await pressSheetButton('5 hints');
  await pressSheetButton('Watch ad for +3 hints');
});

it('is labelled as an ad for a feature of Refill', () => {
  expect(screen.getByText('Ad')).toBeOnTheScreen();
  expect(screen.getByText('Refill · Watch it run')).toBeOnTheScreen();
});

it('credits nothing before 15 seconds', async () => {
  await advanceTime(14_000);

  expect(screen.getByText('1 second left')).toBeOnTheScreen();
  expect(getShownBalance()).toBe(5);
});

it('credits 3 hints on completion', async () => {
  await advanceTime(15_000);
  await pressSheetButton('Back to practice');

  expect(getShownBalance()).toBe(8);
  expect(screen.getByText('4 of 5 ads left today')).toBeOnTheScreen();
});

it('keeps the reward when the app is killed before the ad is closed', async () => {
  await advanceTime(15_000);
  await relaunchApp();

  expect(getShownBalance()).toBe(8);
});

it('credits nothing for an early close', async () => {
  await advanceTime(14_000);
  await pressButton('Close ad');
  await pressSheetButton('Leave without hints');
  await advanceTime(15_000);

  expect(getShownBalance()).toBe(5);
});

it('pauses the countdown while it asks about an early close', async () => {
  await pressButton('Close ad');
  await advanceTime(30_000);
  await pressButton('Keep watching');
  await advanceTime(1000);

  expect(screen.getByText('14 seconds left')).toBeOnTheScreen();
});

it('pauses the countdown in the background', async () => {
  await advanceTime(5000);
  await setAppState('background');
  await advanceTime(30_000);
  await setAppState('active');
  await advanceTime(1000);

  expect(screen.getByText('9 seconds left')).toBeOnTheScreen();
});

it('starts the next ad from 15 seconds, with another feature', async () => {
  await advanceTime(15_000);
  await pressSheetButton('Close ad');
  await pressSheetButton('Watch ad for +3 hints');

  expect(screen.getByText('15 seconds left')).toBeOnTheScreen();
  expect(screen.getByText('Refill · Refresh')).toBeOnTheScreen();
});
