import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, pressSheetButton } from '../../../../../../test/support/actions';
import { getProblem } from '../../../../../../test/support/content';
import { CARDS, createTrickyReviews } from '../../../../../../test/support/flashcards';
import { readStoredData, relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../../../../test/support/storedData';
import { setUpStubProxy, waitUntil } from '../../../../../../test/support/tutorActions';
import {
  createHints,
  createStoredConversation,
  TWO_SUM_CONTEXT,
} from '../../../../../../test/support/tutorData';

const PRACTICE_DATA = {
  progress: createSolvedProgressById([getProblem('two-sum')]),
  lastOpenProblem: { problemId: 'two-sum' },
  streak: { dayCount: 6, lastActiveDate: '2027-01-11' },
  hints: createHints('two-sum', 2),
  cardReviews: createTrickyReviews(CARDS.slice(0, 2)),
  ...createStoredConversation(TWO_SUM_CONTEXT, ['Why a map?', 'What do you look up?']),
};

const RETAINED_DATA = {
  wallet: { hintBalance: 8, freeHintCount: 2, dailyGrantDate: '2027-01-11', adRewardsToday: 2 },
  settings: {
    reminderEnabled: true,
    reminderTime: '20:15',
    sessionLength: 20,
    themeMode: 'dark',
    installId: '5b0f8f0e-6f0b-4b53-9d0a-2f4c1a7e9c11',
  },
};

/** Resolves to what is now stored under each key of `storedData`. */
async function readRecordGroups(storedData) {
  const entries = Object.keys(storedData).map(async (key) => [key, await readStoredData(key)]);
  return Object.fromEntries(await Promise.all(entries));
}

async function confirmReset() {
  await pressButton(/Reset progress/);
  await pressButton('Erase progress');
}

beforeEach(() =>
  renderApp({ route: '/settings', storedData: { ...PRACTICE_DATA, ...RETAINED_DATA } }),
);

it('clears nothing when the confirmation is cancelled', async () => {
  await pressButton(/Reset progress/);
  await pressButton('Cancel');

  expect(await readRecordGroups(PRACTICE_DATA)).toEqual(PRACTICE_DATA);
});

it('clears progress, the streak, hints, card reviews and chats', async () => {
  await confirmReset();

  expect((await AsyncStorage.getAllKeys()).toSorted()).toEqual(['settings', 'wallet']);
});

it('clears the backup of a damaged value', async () => {
  await AsyncStorage.setItem('hints', '{"version":1,"data":[{"text":"What repe');
  await relaunchApp({ route: '/settings' });

  await confirmReset();

  expect((await AsyncStorage.getAllKeys()).toSorted()).toEqual(['settings', 'wallet']);
});

it('keeps the wallet, the settings and the installId', async () => {
  await confirmReset();

  expect(await readRecordGroups(RETAINED_DATA)).toEqual(RETAINED_DATA);
});

it('reports success when every write succeeds', async () => {
  await confirmReset();

  expect(screen.getByText('Progress reset')).toBeOnTheScreen();
});

describe('with a request in flight', () => {
  const stubProxy = setUpStubProxy();

  it('cancels the request and releases its hint', async () => {
    stubProxy.setMode('hang');
    await relaunchApp({ route: '/problem/sort-colors', proxyUrl: stubProxy.url });
    await pressSheetButton('Get hint');
    await pressButton('Nudge');
    await waitUntil(() => stubProxy.requests.length === 1);
    await pressSheetButton('Close');
    await pressButton('Back');
    await pressTab('Settings');

    await confirmReset();

    await pressSheetButton('Done');
    await pressTab('Home');
    expect(screen.getByLabelText('8 hints')).toBeOnTheScreen();
  });
});

describe('when one write fails', () => {
  beforeEach(() => {
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('removeItem failed'));
    return confirmReset();
  });

  it('reports the failure', () => {
    expect(screen.getByText('The reset didn’t finish')).toBeOnTheScreen();
  });

  it('succeeds on a retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Progress reset')).toBeOnTheScreen();
  });
});
