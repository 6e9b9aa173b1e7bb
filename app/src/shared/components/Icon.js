import { Ionicons } from '@react-native-vector-icons/ionicons';
import { memo } from 'react';

import { usePalette } from '../context/PaletteContext';

/** The Ionicons glyph `name` in the theme color `color`. Screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 20, color = 'heading' }) {
  const { colors } = usePalette();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ minWidth: size, minHeight: size }}
    />
  );
});
