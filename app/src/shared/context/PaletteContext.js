import { createContext, use, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useSetting } from '../stores/settingsStore';
import { DARK_COLORS, LIGHT_COLORS } from '../styles/colors';

const LIGHT_PALETTE = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_PALETTE = { colorScheme: 'dark', colors: DARK_COLORS };

const PaletteContext = createContext(LIGHT_PALETTE);

/** Provides the theme that the `themeMode` setting selects: light, dark or the system's. */
export function PaletteProvider({ children }) {
  const themeMode = useSetting('themeMode');
  const systemColorScheme = useColorScheme();
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;

  useEffect(() => {
    // Applies the choice to native dialogs and controls, on the platforms that have this method.
    Appearance.setColorScheme?.(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  return (
    <PaletteContext value={colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
}

/** Returns `{ colorScheme, colors }` of the active theme. */
export function usePalette() {
  return use(PaletteContext);
}
