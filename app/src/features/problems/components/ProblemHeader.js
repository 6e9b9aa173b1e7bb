import { Chip, ScreenHeader } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { BalanceBadge } from '../../wallet';
import { useAttemptActions } from '../context/AttemptContext';
import { formatPlanPosition } from '../utils/labels';

export function ProblemHeader({ problem }) {
  const { clearBlanks } = useAttemptActions();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <ScreenHeader eyebrow={isNarrowScreen ? `Day ${problem.day}` : formatPlanPosition(problem)}>
      <Chip label="Reset" icon="refresh" onPress={clearBlanks} />
      <BalanceBadge />
    </ScreenHeader>
  );
}
