import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const LABEL_COLORS = { outlined: 'heading', selected: 'onInverseSurface', warning: 'warning' };

/** A pill-shaped button. `variant` is outlined, selected or warning. */
export function Chip({ label, variant = 'outlined', icon, iconColor, ...pressableProps }) {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, styles[variant]]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? labelColor} />}
      <AppText variant="captionStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
  warning: { backgroundColor: colors.warningContainer, borderColor: colors.warningContainer },
}));
