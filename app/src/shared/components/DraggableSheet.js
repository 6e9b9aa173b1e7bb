import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CONTENT_COLUMN, createThemedStyles, GUTTER, RADIUS, SPACING } from '../styles';
import { Touchable } from './Touchable';

// The handle and the title. A drag that starts lower belongs to the content's ScrollView.
const DRAG_AREA = { top: 0, height: 64 };
const DRAG_ACTIVATION_OFFSET = 10;
const MIN_CLOSING_DISTANCE = 80;
const MIN_CLOSING_VELOCITY = 800;

/** The surface of a `BottomSheet`. A tap on its handle or a downward drag calls `onClose`. */
export function DraggableSheet({ onClose, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const safeAreaStyle = {
    maxHeight: height - insets.top - SPACING.xl,
    paddingBottom: insets.bottom + SPACING.lg,
  };

  const dragGesture = Gesture.Pan()
    .hitSlop(DRAG_AREA)
    .activeOffsetY(DRAG_ACTIVATION_OFFSET)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0));
      }
    });

  // On Android a modal is outside the app's own GestureHandlerRootView.
  return (
    <GestureHandlerRootView style={CONTENT_COLUMN}>
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, safeAreaStyle, dragStyle]}
        >
          <Touchable
            aria-label="Close"
            hitSlop={SPACING.sm}
            onPress={onClose}
            style={styles.handleButton}
          >
            <View style={styles.handle} />
          </Touchable>
          {children}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleButton: { alignItems: 'center', paddingVertical: SPACING.md },
  handle: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
