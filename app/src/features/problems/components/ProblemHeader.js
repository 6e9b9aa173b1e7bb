import { Chip, ScreenHeader } from '../../../shared/components';
import { useAttemptActions } from '../context/AttemptContext';
import { formatPlanPosition } from '../utils/labels';

export function ProblemHeader({ problem }) {
  const { clearBlanks } = useAttemptActions();

  return (
    <ScreenHeader eyebrow={formatPlanPosition(problem)}>
      <Chip label="Reset" icon="refresh" onPress={clearBlanks} />
    </ScreenHeader>
  );
}
