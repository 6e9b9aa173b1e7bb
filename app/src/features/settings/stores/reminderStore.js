import { create } from 'zustand';

import { showToast } from '../../../shared/services/toast';
import { getSetting, updateSettings } from '../../../shared/stores/settingsStore';

const UPDATE_FAILED_MESSAGE = 'Couldn’t update your reminder. Please try again.';

const useReminderStore = create(() => ({
  isPermissionDenied: false,
  taskQueue: Promise.resolve(),
}));

// Tasks run one at a time, because closing the permission prompt also starts a foreground sync.
// Each calls `reminders` before it stores a setting, so a rejected call changes no setting.
function enqueueTask(task) {
  const taskQueue = useReminderStore
    .getState()
    .taskQueue.then(task)
    .catch(() => showToast(UPDATE_FAILED_MESSAGE));
  useReminderStore.setState({ taskQueue });
  return taskQueue;
}

async function applyPermission(reminders, { isGranted }) {
  useReminderStore.setState({ isPermissionDenied: !isGranted });
  if (isGranted) await reminders.schedule(getSetting('reminderTime'));
  else await reminders.cancel();
  await storeReminderEnabled(isGranted);
}

async function storeReminderEnabled(reminderEnabled) {
  if (reminderEnabled !== getSetting('reminderEnabled')) await updateSettings({ reminderEnabled });
}

/** Returns true while a denied or revoked notification permission keeps the reminder off. */
export function useIsPermissionDenied() {
  return useReminderStore((state) => state.isPermissionDenied);
}

/** Requests permission from `reminders`, and enables the reminder if it is granted. */
export function enableReminder(reminders) {
  return enqueueTask(async () => {
    const isGranted = await reminders.requestPermission();
    await applyPermission(reminders, { isGranted });
  });
}

export function disableReminder(reminders) {
  return enqueueTask(async () => {
    await reminders.cancel();
    await storeReminderEnabled(false);
  });
}

/** Stores `reminderTime` ("HH:mm"), and reschedules the reminder if it is enabled. */
export function setReminderTime(reminders, reminderTime) {
  return enqueueTask(async () => {
    if (getSetting('reminderEnabled')) await reminders.schedule(reminderTime);
    await updateSettings({ reminderTime });
  });
}

/**
 * Makes `reminders` match the settings, without a prompt. This corrects the trigger after a DST or
 * time zone change, and disables the reminder if its permission was revoked.
 */
export function syncReminder(reminders) {
  return enqueueTask(async () => {
    const isGranted = await reminders.hasPermission();
    if (isGranted) useReminderStore.setState({ isPermissionDenied: false });

    if (getSetting('reminderEnabled')) await applyPermission(reminders, { isGranted });
    else await reminders.cancel();
  });
}
