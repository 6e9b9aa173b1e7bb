import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, RADIUS, TYPOGRAPHY } from '../../../shared/styles';

const DOT_DELAYS_MS = [0, 150, 300];
const PULSE_DURATION_MS = 450;

/** Three pulsing dots, shown while a reply is awaited. */
export function TypingDots() {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="The tutor is typing" style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.45 + 0.55 * progress.get(),
    transform: [{ translateY: -3 * progress.get() }],
  }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    progress.set(withDelay(delayMs, pulse));
  }, [delayMs, progress]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, height: TYPOGRAPHY.body.lineHeight },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.success },
}));
