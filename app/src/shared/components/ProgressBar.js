import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles, RADIUS } from '../styles';

/** A bar that animates to `value` out of `max`. `label` names it for screen readers. */
export function ProgressBar({ value, max, ...trackProps }) {
  const styles = useStyles();
  const percentage = useDerivedValue(() => withTiming((value / max) * 100));
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <Track value={value} max={max} {...trackProps}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </Track>
  );
}

/** A `ProgressBar` for a recycled list row, which would animate from another row's `value`. */
export function StaticProgressBar({ value, max, ...trackProps }) {
  const styles = useStyles();

  return (
    <Track value={value} max={max} {...trackProps}>
      <View style={[styles.fill, { width: `${(value / max) * 100}%` }]} />
    </Track>
  );
}

function Track({ label, value, max, style, children }) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
