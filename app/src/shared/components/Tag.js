import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACING, TONES } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small static pill with `label` and an optional `icon`, colored by `tone`. */
export const Tag = memo(function Tag({ label, icon, tone = 'neutral' }) {
  const { colors } = usePalette();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="tag" color={foreground}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
