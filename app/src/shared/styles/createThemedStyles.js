import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { usePalette } from '../context/PaletteContext';

/** Builds one StyleSheet per theme from `getStyles(colors)` and returns a hook that selects it. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(getStyles(DARK_COLORS)),
  };

  return function useStyles() {
    return styleSheets[usePalette().colorScheme];
  };
}
