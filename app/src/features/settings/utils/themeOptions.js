/** What Settings shows for each value of the `themeMode` setting. */
export const THEME_OPTIONS = {
  system: { label: 'System', description: 'Matches your phone', icon: 'contrast-outline' },
  light: { label: 'Light', description: 'Always light', icon: 'sunny-outline' },
  dark: { label: 'Dark', description: 'Always dark', icon: 'moon-outline' },
};
