import { memo } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '../../../../shared/styles';
import { MARKER_FONT } from '../../utils/metrics';

/** The `markerText` that names the variables on a cell, or its `index` if that text is empty. */
export const Caption = memo(function Caption({ markerText, index, width, style }) {
  const styles = useStyles();

  return (
    <Text style={[markerText ? styles.marker : styles.index, { width }, style]}>
      {markerText || index}
    </Text>
  );
});

const useStyles = createThemedStyles((colors) => ({
  index: { ...MARKER_FONT, color: colors.textMuted, textAlign: 'center' },
  marker: { ...MARKER_FONT, color: colors.success, textAlign: 'center' },
}));
