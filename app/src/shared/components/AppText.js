import { Text } from 'react-native';

import { usePalette } from '../context/PaletteContext';
import { createThemedStyles, TYPOGRAPHY } from '../styles';

/** Text in a typography `variant`. `color` names a theme color that replaces the variant's own. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = usePalette();
  const styles = useStyles();

  return (
    <Text
      style={[
        styles[variant],
        color && { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { ...TYPOGRAPHY.title, color: colors.heading },
  heading: { ...TYPOGRAPHY.heading, color: colors.heading },
  button: { ...TYPOGRAPHY.button, color: colors.heading },
  label: { ...TYPOGRAPHY.label, color: colors.heading },
  body: { ...TYPOGRAPHY.body, color: colors.text },
  cardBody: { ...TYPOGRAPHY.cardBody, color: colors.text },
  caption: { ...TYPOGRAPHY.caption, color: colors.textMuted },
  captionStrong: { ...TYPOGRAPHY.captionStrong, color: colors.heading },
  tag: { ...TYPOGRAPHY.tag, color: colors.textMuted },
  eyebrow: { ...TYPOGRAPHY.eyebrow, color: colors.warning },
  code: { ...TYPOGRAPHY.code, color: colors.heading },
  codeSmall: { ...TYPOGRAPHY.codeSmall, color: colors.heading },
}));
