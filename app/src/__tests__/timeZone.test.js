import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { reopenAppAt } from '../../../test/support/device';
import { renderApp } from '../../../test/support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
  [0, 'Europe/Berlin'],
  [1, 'America/New_York'],
])(
  'reloads %i times when an app launched in Berlin returns in %s',
  async (reloadCount, timeZone) => {
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
    await renderApp();

    getCalendars.mockReturnValue([{ timeZone }]);
    await reopenAppAt('2027-01-11T20:00:00');

    expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
  },
);
