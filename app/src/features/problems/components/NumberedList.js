import { View } from 'react-native';

import { AppText } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';

/** Renders each of `items` with `renderItem`, after its number in a circle. */
export function NumberedList({ items, renderItem }) {
  const styles = useStyles();

  return items.map((item, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.number}>
        <AppText variant="captionStrong" color="success">
          {index + 1}
        </AppText>
      </View>
      <View style={styles.content}>{renderItem(item)}</View>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.successContainer,
  },
  content: { flex: 1, gap: 2, paddingTop: 3 },
}));
