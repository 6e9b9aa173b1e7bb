import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, RADIUS, SPACING } from '../styles';

/** The panel at the bottom of a screen that holds its main actions. */
export function Dock({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return <View style={[styles.dock, { paddingBottom: bottom + SPACING.md }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
