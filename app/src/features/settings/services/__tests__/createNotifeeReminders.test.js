import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import { reopenAppAt } from '../../../../../../test/support/device';
import {
  confirmReminderTime,
  setReminderSwitch,
} from '../../../../../../test/support/reminderActions';
import { relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { createNotifeeReminders } from '../createNotifeeReminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const reminders = createNotifeeReminders();

// notifee's mock is stateless. The native module keeps one trigger per notification id.
const triggerById = new Map();
notifee.createTriggerNotification.mockImplementation(async ({ id = Symbol() }, trigger) => {
  triggerById.set(id, trigger);
});
notifee.cancelTriggerNotification.mockImplementation(async (id) => triggerById.delete(id));

function getTriggerDates() {
  return [...triggerById.values()].map(({ timestamp }) => new Date(timestamp));
}

beforeEach(() => {
  triggerById.clear();
  jest.setSystemTime(new Date('2027-01-11T10:00+01:00'));
});

describe('schedule', () => {
  it('creates a daily trigger on an inexact alarm', async () => {
    await reminders.schedule('18:30');

    expect([...triggerById.values()]).toEqual([
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse('2027-01-11T18:30+01:00'),
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });

  it('starts tomorrow when the time has passed today', async () => {
    await reminders.schedule('09:00');

    expect(getTriggerDates()).toEqual([new Date('2027-01-12T09:00+01:00')]);
  });

  it('posts to the channel that it creates', async () => {
    await reminders.schedule('09:00');

    const [channel] = notifee.createChannel.mock.lastCall;
    const [{ android }] = notifee.createTriggerNotification.mock.lastCall;
    expect(android.channelId).toBe(channel.id);
  });

  it('opens the app on a press', async () => {
    await reminders.schedule('09:00');

    const [{ android }] = notifee.createTriggerNotification.mock.lastCall;
    expect(android.pressAction).toEqual({ id: 'default' });
  });
});

describe('cancel', () => {
  it('removes the trigger', async () => {
    await reminders.schedule('09:00');

    await reminders.cancel();

    expect(getTriggerDates()).toEqual([]);
  });
});

describe('permission', () => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('resolves status %s to %s', async (statusName, expected) => {
    const authorizationStatus = AuthorizationStatus[statusName];
    notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

    expect(await reminders.requestPermission()).toBe(expected);
  });

  it('is read without a prompt', async () => {
    expect(await reminders.hasPermission()).toBe(true);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('is denied when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await reminders.hasPermission()).toBe(false);
  });
});

describe('in the app', () => {
  beforeEach(async () => {
    await renderApp({ route: '/settings', reminders });
    await setReminderSwitch(true);
  });

  it.each([
    ['2027-03-27T08:00+01:00', '2027-03-27T09:00+01:00'],
    ['2027-03-27T10:00+01:00', '2027-03-28T09:00+02:00'],
    ['2027-03-28T10:00+02:00', '2027-03-29T09:00+02:00'],
  ])('keeps 09:00 across the start of DST in Berlin when reopened at %s', async (now, expected) => {
    await reopenAppAt(now);

    expect(getTriggerDates()).toEqual([new Date(expected)]);
  });

  it('has one reminder after a changed time and three relaunches', async () => {
    await confirmReminderTime('20:15');

    await relaunchApp({ reminders: createNotifeeReminders() });
    await relaunchApp({ reminders: createNotifeeReminders() });
    await relaunchApp({ reminders: createNotifeeReminders() });

    expect(getTriggerDates()).toEqual([new Date('2027-01-11T20:15+01:00')]);
  });
});
