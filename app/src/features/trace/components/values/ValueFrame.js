import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../shared/components';
import { FONT_FAMILIES, SPACING } from '../../../../shared/styles';

/** A drawing under its `name` and a `note`. `description` is its accessibility label. */
export function ValueFrame({ name, note, description, headerEnd, children }) {
  return (
    <View accessible role="img" aria-label={`${name}: ${description}`} style={styles.frame}>
      <View style={styles.header}>
        <AppText variant="codeSmall">{name}</AppText>
        <AppText variant="tag" style={styles.note}>
          {note && note !== name ? `· ${note}` : null}
        </AppText>
        {headerEnd}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  note: { flexGrow: 1, fontFamily: FONT_FAMILIES.medium },
});
