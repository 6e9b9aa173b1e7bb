import { Chip } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { showToast } from '../../../shared/services/toast';
import { formatCount } from '../../../shared/utils/formatCount';
import { useStreak } from '../stores/streakStore';

const COUNTED_APPEARANCE = {
  icon: 'flame',
  iconColor: 'flame',
  message: 'You’re done for today. Practice again tomorrow to keep your streak.',
};

const UNCOUNTED_APPEARANCE = {
  icon: 'flame-outline',
  iconColor: 'textMuted',
  message: 'Solve a problem or finish a Refresh session today to keep your streak.',
};

/** Shows the streak once it has begun, and whether today counts yet. A tap explains that state. */
export function StreakBadge() {
  const { dayCount, isTodayCounted } = useStreak();
  const isNarrowScreen = useIsNarrowScreen();
  if (dayCount === 0) return null;

  const { icon, iconColor, message } = isTodayCounted ? COUNTED_APPEARANCE : UNCOUNTED_APPEARANCE;
  return (
    <Chip
      icon={icon}
      iconColor={iconColor}
      label={isNarrowScreen ? String(dayCount) : formatCount(dayCount, 'day')}
      aria-label={`${dayCount}-day streak`}
      onPress={() => showToast(message, icon)}
    />
  );
}
