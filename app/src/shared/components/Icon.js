import { Ionicons } from '@react-native-vector-icons/ionicons';

import { useTheme } from '../context/ThemeContext';

/** The Ionicons glyph `name` in the theme color `color`. Screen readers skip it. */
export function Icon({ name, size = 20, color = 'heading' }) {
  const { colors } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ minWidth: size, minHeight: size }}
    />
  );
}
