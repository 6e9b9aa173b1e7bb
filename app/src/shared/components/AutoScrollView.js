import { createContext, use, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollTarget } from '../hooks/useScrollTarget';
import { MIN_TOUCH_SIZE, SPACING } from '../styles';
import { Chip } from './Chip';

const PROMPT_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

const ScrollTargetContext = createContext(null);

/** A vertical ScrollView that keeps in view the descendant which calls `useKeepInView(true)`. */
export function AutoScrollView({ contentStyle, children }) {
  const { scrollViewProps, contentRef, prompt, setTarget, revealTarget } = useScrollTarget();

  return (
    <>
      <ScrollView tabIndex={0} scrollEventThrottle={16} persistentScrollbar {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <ScrollTargetContext value={setTarget}>{children}</ScrollTargetContext>
        </View>
      </ScrollView>
      {prompt && (
        <View style={styles.prompt}>
          <Chip
            label={prompt.label}
            icon={`arrow-${prompt.direction}`}
            variant="warning"
            onPress={revealTarget}
          />
        </View>
      )}
    </>
  );
}

/**
 * Returns a ref for a view that the enclosing `AutoScrollView` tracks while `isActive` is true. It
 * scrolls to the view if `isAutoRevealed`, and shows a `promptLabel` button while it is out of view.
 */
export function useKeepInView(isActive, { promptLabel = null, isAutoRevealed = true } = {}) {
  const setTarget = use(ScrollTargetContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isActive) return undefined;
    setTarget({ view: viewRef.current, promptLabel, isAutoRevealed });
    return () => setTarget(null);
  }, [isActive, promptLabel, isAutoRevealed, setTarget]);

  return viewRef;
}

const styles = StyleSheet.create({
  // The negative margin lays the prompt over the bottom of the ScrollView.
  prompt: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    height: PROMPT_HEIGHT,
    marginTop: -PROMPT_HEIGHT,
    marginRight: SPACING.xl,
  },
});
