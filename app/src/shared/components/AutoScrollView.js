import { createContext, use, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollTarget } from '../hooks/useScrollTarget';
import { MIN_TOUCH_SIZE, SPACING } from '../styles';
import { Chip } from './Chip';

const PROMPT_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

const ScrollTargetContext = createContext(null);

/** A vertical ScrollView that keeps in view the descendant which calls `useKeepInView(true)`. */
export function AutoScrollView({ contentStyle, children }) {
  const { scrollViewProps, contentRef, promptLabel, setTarget, revealTarget } = useScrollTarget();

  return (
    <>
      <ScrollView tabIndex={0} scrollEventThrottle={16} persistentScrollbar {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <ScrollTargetContext value={setTarget}>{children}</ScrollTargetContext>
        </View>
      </ScrollView>
      {promptLabel && (
        <View style={styles.prompt}>
          <Chip label={promptLabel} icon="arrow-down" variant="warning" onPress={revealTarget} />
        </View>
      )}
    </>
  );
}

/**
 * Returns a ref for a view that the enclosing `AutoScrollView` reveals while `isActive` is true.
 * With `promptLabel`, it only offers to, through a button with that label.
 */
export function useKeepInView(isActive, promptLabel) {
  const setTarget = use(ScrollTargetContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isActive) return undefined;
    setTarget({ view: viewRef.current, promptLabel });
    return () => setTarget(null);
  }, [isActive, promptLabel, setTarget]);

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
