import { useCallback } from 'react';

import { useServices } from '../../../shared/context/ServicesContext';
import { useForegroundEffect } from '../../../shared/hooks/useForegroundEffect';
import { syncReminder } from '../stores/reminderStore';

/** Runs `syncReminder` on mount and on each return to the foreground. Needs loaded settings. */
export function useReminderSync() {
  const { reminders } = useServices();
  useForegroundEffect(useCallback(() => syncReminder(reminders), [reminders]));
}
