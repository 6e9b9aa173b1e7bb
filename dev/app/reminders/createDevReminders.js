import { getLinkingURL } from 'expo-linking';

import { createFakeReminders } from './createFakeReminders';

/** Returns the fake `reminders`. It denies permission if the launch URL has `?notifications=denied`. */
export function createDevReminders() {
  const isDenied = getLinkingURL()?.includes('notifications=denied');
  return createFakeReminders({ permission: isDenied ? 'denied' : 'granted' });
}
