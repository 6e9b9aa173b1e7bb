import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';

import { createPersistedStore } from './createPersistedStore';

export const SESSION_LENGTHS = [5, 10, 20];

const useSettingsStore = createPersistedStore({
  key: 'settings',
  schema: z.object({
    reminderEnabled: z.boolean(),
    reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    sessionLength: z.number().refine((length) => SESSION_LENGTHS.includes(length)),
    themeMode: z.enum(['system', 'light', 'dark']),
    installId: z.string().uuid().nullable(),
  }),
  defaultData: {
    reminderEnabled: false,
    reminderTime: '09:00',
    sessionLength: 10,
    themeMode: 'system',
    installId: null,
  },
});

export function loadSettings() {
  return useSettingsStore.getState().loadData();
}

/** Creates `installId` unless one is stored. */
export function ensureInstallId() {
  if (getSetting('installId') === null) updateSettings({ installId: createUuid() });
}

export function useSetting(name) {
  return useSettingsStore((state) => state.data[name]);
}

export function getSetting(name) {
  return useSettingsStore.getState().data[name];
}

/** Merges `changes` into the settings and stores them. */
export function updateSettings(changes) {
  return useSettingsStore.getState().updateData((settings) => ({ ...settings, ...changes }));
}
