import { StyleSheet, View } from 'react-native';

import { SPACING } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of `leading`, `title` over `subtitle`, and `trailing`. With `onPress`, the row is a button
 * that ends in a chevron.
 */
export function ListRow({ leading, title, titleColor, subtitle, trailing, onPress }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
