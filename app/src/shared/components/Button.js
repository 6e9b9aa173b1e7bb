import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';

const VARIANTS = {
  primary: {
    faceColor: 'primary',
    borderColor: 'primary',
    edgeColor: 'primaryBorder',
    labelColor: 'onPrimary',
  },
  secondary: { faceColor: 'surface', edgeColor: 'border', labelColor: 'link' },
  warning: { faceColor: 'warningContainer', edgeColor: 'warningBorder', labelColor: 'warning' },
  danger: { faceColor: 'errorContainer', edgeColor: 'error', labelColor: 'error' },
  muted: { faceColor: 'surfaceMuted', edgeColor: 'surfaceMuted', labelColor: 'textMuted' },
};

/** The app's button. `label` is both its text and its accessibility label. */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  disabled,
  style,
  ...pressableProps
}) {
  const { labelColor, ...surfaceColors } = VARIANTS[disabled ? 'muted' : variant];

  return (
    <RaisedPressable
      aria-label={label}
      disabled={disabled}
      borderRadius={RADIUS.card}
      style={[styles.button, style]}
      faceStyle={styles.face}
      {...surfaceColors}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="button" color={labelColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
