import { Tag } from '../../../shared/components';
import { DIFFICULTY_LABELS } from '../utils/labels';

const DIFFICULTY_TONES = { easy: 'success', medium: 'warning', hard: 'error' };

export function DifficultyTag({ difficulty }) {
  return <Tag label={DIFFICULTY_LABELS[difficulty]} tone={DIFFICULTY_TONES[difficulty]} />;
}
