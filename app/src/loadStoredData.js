import { loadProgress } from './features/problems';
import { loadStreak } from './features/streak';
import { ensureInstallId, loadSettings } from './shared/stores/settingsStore';

/** Loads the record groups that the first screen needs. Rejects when any read throws. */
export async function loadStoredData() {
  await Promise.all([loadSettings(), loadProgress(), loadStreak()]);
  ensureInstallId();
}
