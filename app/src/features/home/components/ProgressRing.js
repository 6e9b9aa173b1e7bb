import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 96;
const STROKE_WIDTH = 9;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** A ring that animates to `solvedCount` out of `problemCount`. */
export function ProgressRing({ solvedCount, problemCount }) {
  const { colors } = usePalette();
  const fraction = useDerivedValue(() => withTiming(solvedCount / problemCount, { duration: 700 }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${solvedCount} of ${problemCount} problems solved`}
      style={styles.container}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.onOceanTrack} />
        {solvedCount > 0 && (
          <AnimatedCircle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <AppText variant="heading" color="onOcean" maxFontSizeMultiplier={1.2}>
        {solvedCount}/{problemCount}
      </AppText>
      <AppText variant="tag" color="onOceanMuted" maxFontSizeMultiplier={1.2}>
        solved
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
