import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, createThemedStyles } from '../styles';

/** The root of a screen: a centered column below the top inset. Content handles the bottom inset. */
export function Screen({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...CONTENT_COLUMN, flex: 1 },
}));
