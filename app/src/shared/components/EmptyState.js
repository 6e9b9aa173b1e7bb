import { StyleSheet, View } from 'react-native';

import { SPACING } from '../styles';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

/** Explains an empty or failed state with `icon`, `title` and `message`. `children` are its actions. */
export function EmptyState({ icon, tone, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { gap: SPACING.xs, maxWidth: 340 },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.md, marginTop: SPACING.sm },
});
