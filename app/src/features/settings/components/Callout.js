import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { RADIUS, SPACING, TONES } from '../../../shared/styles';

/** A panel colored by `tone`, with `icon`, `title` and `message`. `children` are its actions. */
export function Callout({ tone, icon, title, message, children }) {
  const { colors } = usePalette();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <View style={styles.header}>
        <Icon name={icon} color={foreground} />
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="text">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  actions: { marginTop: SPACING.sm },
});
