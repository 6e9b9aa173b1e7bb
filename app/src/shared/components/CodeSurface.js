import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../styles';

/** The dark panel on which `CodeLine`s are drawn. */
export function CodeSurface({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.codeBorder,
    backgroundColor: colors.codeBackground,
  },
}));
