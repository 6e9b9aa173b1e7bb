import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../styles';
import { AppText } from './AppText';

/** The header of a tab: an optional `leading` element, `title`, and `children` at the end. */
export function TabHeader({ leading, title, children }) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    minHeight: 68,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  title: { flexGrow: 1 },
});
