import { useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getRevealOffset, isBelowViewport } from '../utils/viewport';

/**
 * Tracks one target, `{ view, promptLabel }`, in the ScrollView that receives `scrollViewProps`. A
 * target without a label is revealed at once. One with a label waits for `revealTarget`, and its
 * label is returned as `promptLabel` while it is below the viewport.
 */
export function useScrollTarget() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const [promptLabel, setPromptLabel] = useState(null);
  const isMotionReduced = useReducedMotion();

  const measureTarget = useCallback((onMeasure) => {
    if (viewportRef.current.height === 0) return;
    targetRef.current?.view.measureLayout(contentRef.current, (_left, top, _width, height) =>
      onMeasure({ top, height }, viewportRef.current),
    );
  }, []);

  const revealTarget = useCallback(() => {
    measureTarget((bounds, viewport) => {
      const y = getRevealOffset(bounds, viewport);
      if (y !== viewport.offset) scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }, [measureTarget, isMotionReduced]);

  const updatePrompt = useCallback(() => {
    measureTarget((bounds, viewport) =>
      setPromptLabel(isBelowViewport(bounds, viewport) ? targetRef.current?.promptLabel : null),
    );
  }, [measureTarget]);

  const setTarget = useCallback(
    (target) => {
      targetRef.current = target;
      if (target?.promptLabel) {
        updatePrompt();
      } else {
        setPromptLabel(null);
        revealTarget();
      }
    },
    [updatePrompt, revealTarget],
  );

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    setTarget(targetRef.current);
    // Content that is cut at a row boundary would otherwise look complete.
    scrollViewRef.current?.flashScrollIndicators();
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    if (targetRef.current?.promptLabel) updatePrompt();
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: handleLayout, onScroll: handleScroll },
    contentRef,
    promptLabel,
    setTarget,
    revealTarget,
  };
}
