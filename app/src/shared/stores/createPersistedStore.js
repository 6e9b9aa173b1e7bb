import { create } from 'zustand';

import { loadRecordGroup, removeRecordGroups, saveRecordGroup } from '../services/storage';

/**
 * Creates a zustand store whose `data` is the record group under `key`: an array of records, a map
 * of records or one flat record. `updateData` and `resetData` resolve to whether the write succeeded.
 */
export function createPersistedStore({ key, schema, defaultData }) {
  return create((set, get) => ({
    data: defaultData,
    isLoaded: false,

    async loadData() {
      set({ data: await loadRecordGroup({ key, schema, defaultData }), isLoaded: true });
    },

    async updateData(getNextData) {
      const { data, isLoaded } = get();
      if (!isLoaded) throw new Error(`Record group "${key}" was updated before it was loaded`);

      const nextData = getNextData(data);
      if (nextData === data) return true;

      set({ data: nextData });
      return saveRecordGroup(key, nextData);
    },

    resetData() {
      set({ data: defaultData });
      // The prefix also matches the backups of a damaged value.
      return removeRecordGroups(key);
    },
  }));
}
