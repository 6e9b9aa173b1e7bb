import { useEffect, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-6, 6, -4, 4, 0];
const SHAKE_STEP = { duration: 55 };
const FILL_SPRING = { duration: 350, dampingRatio: 0.55 };

/** Returns a blank's animated style: a spring when `token` arrives, a shake when a check finds it wrong. */
export function useBlankAnimation({ token, mark, checkCount }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue(0);
  const previousTokenRef = useRef(token);

  useEffect(() => {
    if (token !== null && token !== previousTokenRef.current) {
      scale.set(0.8);
      scale.set(withSpring(1, FILL_SPRING));
    }
    previousTokenRef.current = token;
  }, [token, scale]);

  useEffect(() => {
    if (mark !== 'wrong') return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, SHAKE_STEP))));
  }, [mark, checkCount, offset]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { scale: scale.get() }],
  }));
}
