import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';

import { createFakeReminders } from '../../../../../../dev/app/reminders/createFakeReminders';
import { pressButton } from '../../../../../../test/support/actions';
import { reopenAppAt } from '../../../../../../test/support/device';
import {
  cancelReminderTime,
  confirmReminderTime,
  isReminderSwitchOn,
  setReminderSwitch,
} from '../../../../../../test/support/reminderActions';
import { relaunchApp, renderApp } from '../../../../../../test/support/renderApp';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const NEXT_DAY = '2027-01-12T10:00:00';

let reminders;

beforeEach(async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  ({ reminders } = await renderApp({ route: '/settings' }));
});

describe('the toggle', () => {
  it('defaults to off, at 09:00', () => {
    expect(isReminderSwitchOn()).toBe(false);
    expect(screen.getByLabelText('Time, 09:00')).toBeOnTheScreen();
  });

  it('cancels the reminder when turned off', async () => {
    await setReminderSwitch(true);

    await setReminderSwitch(false);

    expect(isReminderSwitchOn()).toBe(false);
    expect(reminders.scheduledTime).toBeNull();
  });

  it('reverts with a toast when scheduling fails', async () => {
    jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('schedule failed'));

    await setReminderSwitch(true);

    expect(isReminderSwitchOn()).toBe(false);
    expect(screen.getByText(/Couldn’t update your reminder/)).toBeOnTheScreen();
  });
});

describe('while the permission prompt is open', () => {
  let resolvePrompt;

  beforeEach(async () => {
    const promptResult = new Promise((resolve) => (resolvePrompt = resolve));
    jest.spyOn(reminders, 'requestPermission').mockReturnValue(promptResult);
    await setReminderSwitch(true);
  });

  afterEach(() => act(async () => resolvePrompt(true)));

  it('shows the toggle as on', () => {
    expect(isReminderSwitchOn()).toBe(true);
  });

  it('keeps the reminder when the prompt also causes a foreground event', async () => {
    await reopenAppAt('2027-01-11T10:00:05');

    await act(async () => resolvePrompt(true));

    expect(reminders.scheduledTime).toBe('09:00');
  });

  it('applies a second toggle last', async () => {
    await setReminderSwitch(false);

    await act(async () => resolvePrompt(true));

    expect(isReminderSwitchOn()).toBe(false);
    expect(reminders.scheduledTime).toBeNull();
  });
});

describe('the time', () => {
  it('reschedules an enabled reminder', async () => {
    await setReminderSwitch(true);

    await confirmReminderTime('20:15');

    expect(reminders.scheduledTime).toBe('20:15');
  });

  it('changes without scheduling while the reminder is off', async () => {
    await confirmReminderTime('20:15');

    expect(screen.getByLabelText('Time, 20:15')).toBeOnTheScreen();
    expect(reminders.scheduledTime).toBeNull();
  });

  it('says that a new time leaves the reminder off', async () => {
    await confirmReminderTime('20:15');

    expect(screen.getByText('Reminder is off')).toBeOnTheScreen();
  });

  it('is unchanged when the picker is cancelled', async () => {
    await cancelReminderTime('20:15');

    expect(screen.getByLabelText('Time, 09:00')).toBeOnTheScreen();
  });

  it('follows the device to a 12-hour clock', async () => {
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    await reopenAppAt(NEXT_DAY);

    expect(screen.getByLabelText('Time, 9:00 AM')).toBeOnTheScreen();
  });
});

describe('an enabled reminder', () => {
  beforeEach(() => setReminderSwitch(true));

  it('is rescheduled on launch, without a prompt', async () => {
    const services = await relaunchApp();

    expect(services.reminders.calls).toEqual([['hasPermission'], ['schedule', '09:00']]);
  });

  it('is rescheduled on foreground, without a prompt', async () => {
    const callCount = reminders.calls.length;

    await reopenAppAt(NEXT_DAY);

    expect(reminders.calls.slice(callCount)).toEqual([['hasPermission'], ['schedule', '09:00']]);
  });

  it('turns off on foreground when permission was revoked', async () => {
    reminders.setPermission('denied');

    await reopenAppAt(NEXT_DAY);

    expect(isReminderSwitchOn()).toBe(false);
    expect(reminders.scheduledTime).toBeNull();
  });

  it('turns off on launch when permission was revoked, and says why', async () => {
    const deniedReminders = createFakeReminders({ permission: 'denied' });

    await relaunchApp({ route: '/settings', reminders: deniedReminders });

    expect(isReminderSwitchOn()).toBe(false);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the denied-permission notice', () => {
  beforeEach(async () => {
    reminders.setPermission('denied');
    await setReminderSwitch(true);
  });

  it('stays while permission is denied', async () => {
    await reopenAppAt(NEXT_DAY);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('disappears once permission is granted in system settings', async () => {
    reminders.setPermission('granted');

    await reopenAppAt(NEXT_DAY);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('shows a toast when system settings fail to open', async () => {
    Linking.openSettings.mockRejectedValueOnce(new Error('openSettings failed'));

    await pressButton('Open system settings');

    expect(screen.getByText(/Couldn’t open system settings/)).toBeOnTheScreen();
  });
});
