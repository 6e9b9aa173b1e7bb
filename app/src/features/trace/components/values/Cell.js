import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { STATUS_COLORS } from './statusColors';
import { usePalette } from '../../../../shared/context/PaletteContext';
import { RADIUS, TYPOGRAPHY } from '../../../../shared/styles';

/** A box of `width` that shows `text` in the colors of `status`, a key of STATUS_COLORS. */
export const Cell = memo(function Cell({
  text,
  status,
  width,
  minHeight,
  marginLeft,
  borderRadius = RADIUS.cell,
  font = TYPOGRAPHY.code,
}) {
  const { colors } = usePalette();
  const { fill, border, text: textColor } = STATUS_COLORS[status];
  const isAbsent = status === 'removed' || status === 'empty';

  return (
    <View
      style={[
        styles.cell,
        isAbsent && styles.absentCell,
        { width, minHeight, marginLeft, borderRadius },
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <Text
        style={[font, { color: colors[textColor] }, status === 'removed' && styles.removedText]}
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  // Android keeps the dash pattern when borderStyle is removed.
  cell: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderStyle: 'solid' },
  absentCell: { borderStyle: 'dashed' },
  removedText: { textDecorationLine: 'line-through' },
});
