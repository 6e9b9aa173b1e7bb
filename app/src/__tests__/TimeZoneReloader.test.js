import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { pressButton } from '../../../test/support/actions';
import { reopenAppAt } from '../../../test/support/device';
import { renderApp } from '../../../test/support/renderApp';
import { typeQuestion } from '../../../test/support/tutorActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function reopenAppIn(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  return reopenAppAt('2027-01-11T20:00:00');
}

beforeEach(() => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
});

it('does not reload in the same time zone', async () => {
  await renderApp();

  await reopenAppIn('Europe/Berlin');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads in another time zone', async () => {
  await renderApp();

  await reopenAppIn('America/New_York');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

describe('with a chat open in another time zone', () => {
  beforeEach(async () => {
    await renderApp({ route: '/problem/two-sum/chat' });
    await reopenAppIn('America/New_York');
  });

  it('does not reload', () => {
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('reloads on the return to Home', async () => {
    await pressButton('Back');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload while the chat has a draft', async () => {
    typeQuestion('Why a map?');
    await pressButton('Back');

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
