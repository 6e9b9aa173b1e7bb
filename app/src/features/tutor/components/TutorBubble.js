import { View } from 'react-native';

import { Logo } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';

/** A bubble beside the tutor's avatar. */
export function TutorBubble({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Logo size={28} />
      <View style={styles.column}>
        <View style={styles.bubble}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  column: { flex: 1, alignItems: 'flex-start' },
  bubble: {
    maxWidth: '96%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
