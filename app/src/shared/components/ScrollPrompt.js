import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '../context/PaletteContext';
import { SPACING } from '../styles';
import { Tag } from './Tag';

/** Fades the bottom edge of its parent into the surface color, and says that more follows. */
export function ScrollPrompt() {
  const { surface } = usePalette().colors;

  return (
    <LinearGradient colors={[`${surface}00`, surface, surface]} style={styles.prompt}>
      <Tag label="Scroll for more" icon="chevron-down" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    pointerEvents: 'none',
  },
});
