import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';

/** `children` under the heading `title`. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  title: { paddingHorizontal: SPACING.xs },
});
