import { Linking } from 'react-native';

import { createFakeReminders } from '../../dev/app/reminders/createFakeReminders';
import { pressButton } from '../support/actions';
import { isReminderSwitchOn, setReminderSwitch } from '../support/reminderActions';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 11: daily reminder', () => {
  it('schedules the reminder at 09:00 when permission is granted', async () => {
    const { reminders } = await renderApp({ route: '/settings' });

    await setReminderSwitch(true);

    expect(isReminderSwitchOn()).toBe(true);
    expect(reminders.scheduledTime).toBe('09:00');
  });

  describe('when permission is denied', () => {
    let reminders;

    beforeEach(async () => {
      reminders = createFakeReminders({ permission: 'denied' });
      await renderApp({ route: '/settings', reminders });
      await setReminderSwitch(true);
    });

    it('reverts the toggle and schedules nothing', () => {
      expect(isReminderSwitchOn()).toBe(false);
      expect(reminders.scheduledTime).toBeNull();
    });

    it('links to system settings', async () => {
      await pressButton('Open system settings');

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });
});
