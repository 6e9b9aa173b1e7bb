import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CONFETTI_COLORS } from '../../../shared/styles';

const BURST = { duration: 900, easing: Easing.out(Easing.cubic) };

// Where each piece comes to rest: [x, y] in dp from the center of the badge, and degrees of spin.
const PIECES = [
  [-150, -44, 200],
  [-122, -28, 305],
  [-92, -46, 160],
  [-76, -14, 280],
  [-140, 4, 235],
  [-104, 12, 340],
  [-74, 30, 190],
  [-128, 40, 150],
  [-94, 52, 265],
  [148, -36, 170],
  [118, -50, 320],
  [84, -38, 240],
  [110, -12, 215],
  [76, 4, 330],
  [144, 6, 260],
  [104, 26, 235],
  [76, 44, 200],
  [134, 48, 290],
];

/** Confetti that bursts from the result badge and rests around it. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, BURST));
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {PIECES.map(([x, y, spin], index) => (
        <ConfettiPiece
          key={index}
          x={x}
          y={y}
          spin={spin}
          color={CONFETTI_COLORS[index % CONFETTI_COLORS.length]}
          progress={progress}
        />
      ))}
    </View>
  );
}

function ConfettiPiece({ x, y, spin, color, progress }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${spin * progress.get()}deg` },
    ],
  }));

  return <Animated.View style={[styles.piece, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 56, left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', left: -4, width: 8, height: 13, borderRadius: 2 },
});
