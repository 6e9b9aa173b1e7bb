import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { pressButton, pressTokens } from '../../../test/support/actions';
import { getProblem } from '../../../test/support/content';
import { readStoredData, relaunchApp, renderApp } from '../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../test/support/storedData';
import * as codeParser from '../shared/utils/parseCode';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const PROGRESS = createSolvedProgressById([getProblem('sort-colors')]);
const STREAK = { dayCount: 3, lastActiveDate: '2027-01-11' };

describe('the splash screen', () => {
  it('stays while a read is pending', async () => {
    AsyncStorage.getItem.mockReturnValueOnce(new Promise(() => {}));
    await renderApp();

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides once storage has loaded', async () => {
    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

describe('corrupt JSON', () => {
  const CORRUPT_TEXT = '{"version":1,"data":{"two-s';

  beforeEach(async () => {
    await AsyncStorage.setItem('progress', CORRUPT_TEXT);
    await renderApp({ storedData: { streak: STREAK } });
  });

  it('tells the learner', () => {
    expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
  });

  it('is copied to a backup key', async () => {
    expect(await AsyncStorage.getItem(`progress:backup:${Date.now()}`)).toBe(CORRUPT_TEXT);
  });

  it('leaves the other record groups intact', () => {
    expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
  });

  it('is not reported again at the next launch', async () => {
    await relaunchApp();

    expect(screen.queryByText(/Some saved data was damaged/)).toBeNull();
  });
});

describe('a read that throws', () => {
  beforeEach(async () => {
    await renderApp({ storedData: { progress: PROGRESS } });
    AsyncStorage.setItem.mockClear();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await relaunchApp();
  });

  it('tells the learner', () => {
    expect(screen.getByText('Couldn’t open your saved data')).toBeOnTheScreen();
  });

  it('writes nothing', () => {
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  it('shows the stored progress after a retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('1/87')).toBeOnTheScreen();
  });
});

describe('a write that fails', () => {
  beforeEach(async () => {
    await renderApp({ route: '/problem/two-sum', storedData: { progress: PROGRESS } });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressTokens(['target - nums[i]']);
  });

  it('tells the learner', () => {
    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  });

  it('keeps the progress that was stored before', async () => {
    expect(await readStoredData('progress')).toMatchObject(PROGRESS);
  });

  it('stores the change with the next write', async () => {
    await pressTokens(['seen.containsKey(diff)']);
    await relaunchApp({ route: '/problem/two-sum' });

    expect(screen.getByLabelText('Blank 1 of 4, target - nums[i]')).toBeOnTheScreen();
  });
});

describe('an unknown address', () => {
  it.each(['/missing', '/problem/missing', '/problem/constructor/result'])(
    'shows the not-found screen for %s',
    async (route) => {
      await renderApp({ route });

      expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
    },
  );

  it('leads back to Home', async () => {
    await renderApp({ route: '/missing' });
    await pressButton('Go to Home');

    expect(screen.getByText('0/87')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(codeParser, 'parseCode').mockImplementation(() => {
      throw new Error('parseCode failed');
    });
    await renderApp();
    await pressButton('Start day 1');
    codeParser.parseCode.mockRestore();
    console.error.mockRestore();
  });

  it('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the app again after a retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Best Time to Buy and Sell Stock')).toBeOnTheScreen();
  });
});
