import { StyleSheet, View } from 'react-native';

import { usePalette } from '../context/PaletteContext';
import { RADIUS, TONES } from '../styles';
import { Icon } from './Icon';

/** The glyph `icon` on a circle of diameter `size`, colored by `tone`. */
export function IconCircle({ icon, tone = 'neutral', size = 32 }) {
  const { colors } = usePalette();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
