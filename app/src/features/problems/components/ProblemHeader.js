import { Chip, ScreenHeader } from '../../../shared/components';
import { BalanceBadge } from '../../wallet';
import { useAttemptActions } from '../context/AttemptContext';
import { formatPlanPosition } from '../utils/labels';

export function ProblemHeader({ problem }) {
  const { clearBlanks } = useAttemptActions();

  return (
    <ScreenHeader eyebrow={formatPlanPosition(problem)}>
      <Chip label="Reset" icon="refresh" onPress={clearBlanks} />
      <BalanceBadge />
    </ScreenHeader>
  );
}
