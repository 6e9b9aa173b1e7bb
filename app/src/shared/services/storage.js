import AsyncStorage from '@react-native-async-storage/async-storage';

import { showToast } from './toast';
import { parseRecordGroup, serializeRecordGroup } from '../utils/storageFormat';

const DAMAGED_DATA_MESSAGE = 'Some saved data was damaged. We kept everything we could read.';
const WRITE_FAILED_MESSAGE = 'Couldn’t save that change. Check that your phone has free space.';

/**
 * Resolves to the data stored under `key`, validated by `schema`, or to `defaultData`. A damaged
 * value is copied to a backup key before it is replaced. Rejects when the read or the backup fails.
 */
export async function loadRecordGroup({ key, schema, defaultData }) {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return defaultData;

  const { data, isDamaged } = parseRecordGroup(text, { schema, defaultData });
  if (isDamaged) {
    await AsyncStorage.setItem(`${key}:backup:${Date.now()}`, text);
    await saveRecordGroup(key, data);
    showToast(DAMAGED_DATA_MESSAGE);
  }
  return data;
}

/** Resolves to the stored keys that start with `keyPrefix`. Rejects when the read fails. */
export async function listRecordGroupKeys(keyPrefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

/** Stores `data` under `key`. Resolves to false, after a toast, when the write fails. */
export function saveRecordGroup(key, data) {
  return runWrite(() => AsyncStorage.setItem(key, serializeRecordGroup(data)));
}

/** Removes every key that starts with `keyPrefix`. Resolves to false, after a toast, on failure. */
export function removeRecordGroups(keyPrefix) {
  return runWrite(async () => {
    const keys = await listRecordGroupKeys(keyPrefix);
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  });
}

async function runWrite(write) {
  try {
    await write();
    return true;
  } catch {
    showToast(WRITE_FAILED_MESSAGE);
    return false;
  }
}
