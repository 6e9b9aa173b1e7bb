import { resetCardReviews } from '../../flashcards';
import { resetProgress } from '../../problems';
import { resetStreak } from '../../streak';
import { resetTutor } from '../../tutor';

/** Clears everything but the wallet and the settings. Resolves to whether every write succeeded. */
export async function resetPracticeData() {
  const results = await Promise.all([
    resetTutor(),
    resetProgress(),
    resetCardReviews(),
    resetStreak(),
  ]);
  return results.every(Boolean);
}
