import { Chip } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { showToast } from '../../../shared/services/toast';
import { formatCount } from '../../../shared/utils/formatCount';
import { useStreakLength } from '../stores/streakStore';

const EXPLANATION = 'Solve a problem or finish a Refresh session each day to keep your streak.';

/** Shows the streak once it has begun. A tap explains how to keep it. */
export function StreakBadge() {
  const dayCount = useStreakLength();
  const isNarrowScreen = useIsNarrowScreen();
  if (dayCount === 0) return null;

  return (
    <Chip
      icon="flame"
      iconColor="flame"
      label={isNarrowScreen ? String(dayCount) : formatCount(dayCount, 'day')}
      aria-label={`${dayCount}-day streak`}
      onPress={() => showToast(EXPLANATION, 'flame-outline')}
    />
  );
}
