import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '../stores/settingsStore';
import { DARK_COLORS, LIGHT_COLORS } from '../styles/colors';

const LIGHT_THEME = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME = { colorScheme: 'dark', colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

/** Provides the theme that the `themeMode` setting selects: light, dark or the system's. */
export function ThemeProvider({ children }) {
  const themeMode = useSetting('themeMode');
  const systemColorScheme = useColorScheme();
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;

  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

/** Returns `{ colorScheme, colors }` of the active theme. */
export function useTheme() {
  return use(ThemeContext);
}
