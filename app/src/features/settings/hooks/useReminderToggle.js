import { startTransition, useOptimistic } from 'react';

import { useServices } from '../../../shared/context/ServicesContext';
import { useSetting } from '../../../shared/stores/settingsStore';
import { disableReminder, enableReminder } from '../stores/reminderStore';

/**
 * Returns `{ isEnabled, setIsEnabled }`. `isEnabled` changes at once, and reverts to the stored
 * setting if permission is denied or scheduling fails.
 */
export function useReminderToggle() {
  const { reminders } = useServices();
  const [isEnabled, setOptimisticValue] = useOptimistic(useSetting('reminderEnabled'));

  function setIsEnabled(nextValue) {
    startTransition(async () => {
      setOptimisticValue(nextValue);
      await (nextValue ? enableReminder(reminders) : disableReminder(reminders));
    });
  }

  return { isEnabled, setIsEnabled };
}
