import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getRevealOffset } from '../utils/getRevealOffset';

const ScrollTargetContext = createContext(null);

/** A vertical ScrollView that keeps in view the descendant which calls `useKeepInView(true)`. */
export function AutoScrollView({ contentStyle, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isMotionReduced = useReducedMotion();

  const setTarget = useCallback(
    (target) => {
      targetRef.current = target;
      if (!target || viewportRef.current.height === 0) return;

      target.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = getRevealOffset({ top, height }, viewportRef.current);
        if (y === viewportRef.current.offset) return;
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    setTarget(targetRef.current);
    // Content that is cut at a row boundary would otherwise look complete.
    scrollViewRef.current?.flashScrollIndicators();
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      persistentScrollbar
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollTargetContext value={setTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

/** Returns a ref for a view that the enclosing `AutoScrollView` reveals while `isActive` is true. */
export function useKeepInView(isActive) {
  const setTarget = use(ScrollTargetContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isActive) return undefined;
    setTarget(viewRef.current);
    return () => setTarget(null);
  }, [isActive, setTarget]);

  return viewRef;
}
