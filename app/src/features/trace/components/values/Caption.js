import { Text } from 'react-native';

import { createThemedStyles } from '../../../../shared/styles';
import { MARKER_FONT } from '../../utils/metrics';

/** The marker `names` that point to a cell, one per line, or else its `index`. */
export function Caption({ names, index, style }) {
  const styles = useStyles();
  const isMarked = names.length > 0;

  return (
    <Text style={[styles.index, isMarked && styles.marker, style]}>
      {isMarked ? names.join('\n') : index}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  index: { ...MARKER_FONT, color: colors.textMuted, textAlign: 'center' },
  marker: { color: colors.success },
}));
