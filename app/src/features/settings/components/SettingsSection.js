import { StyleSheet, View } from 'react-native';

import { AppText, ListCard } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';

/** One card whose rows are `children`, between `title` and an optional `footer` element. */
export function SettingsSection({ title, footer, children }) {
  return (
    <View>
      <AppText role="heading" variant="eyebrow" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.body}>
        <ListCard>{children}</ListCard>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  body: { gap: SPACING.md },
});
