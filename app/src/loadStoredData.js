import { loadCardReviews } from './features/flashcards';
import { loadProblemProgress } from './features/problems';
import { loadStreak } from './features/streak';
import { loadHints } from './features/tutor';
import { loadWallet } from './features/wallet';
import { ensureInstallId, loadSettings } from './shared/stores/settingsStore';

/** Loads the record groups that the first screen needs. Rejects when any read throws. */
export async function loadStoredData() {
  await Promise.all([
    loadSettings(),
    loadProblemProgress(),
    loadStreak(),
    loadCardReviews(),
    loadHints(),
    loadWallet(),
  ]);
  ensureInstallId();
}
