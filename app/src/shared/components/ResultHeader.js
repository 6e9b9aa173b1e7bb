import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, SPACING } from '../styles';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

/** The top of a result screen: a badge with `icon` that springs in, over `title` and `subtitle`. */
export function ResultHeader({ icon, title, subtitle }) {
  const styles = useStyles();
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <View style={styles.header}>
      <Animated.View style={[styles.badge, scaleStyle]}>
        <IconCircle icon={icon} tone="primary" size={84} />
      </Animated.View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="caption" align="center">
        {subtitle}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'center', gap: SPACING.xs },
  badge: {
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.successContainer,
  },
}));
