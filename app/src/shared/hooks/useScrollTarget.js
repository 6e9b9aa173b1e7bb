import { useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getRevealDirection, getRevealOffset } from '../utils/viewport';

/**
 * Tracks one target, `{ view, promptLabel, isAutoRevealed }`, in the ScrollView that receives
 * `scrollViewProps`. `prompt` is `{ label, direction }` while a target with a label is out of view
 * and is not being scrolled to.
 */
export function useScrollTarget() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const boundsRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isRevealingRef = useRef(false);
  const [promptDirection, setPromptDirection] = useState(null);
  const [promptLabel, setPromptLabel] = useState(null);
  const isMotionReduced = useReducedMotion();

  const updatePrompt = useCallback(() => {
    const direction =
      boundsRef.current && getRevealDirection(boundsRef.current, viewportRef.current);
    if (!direction) isRevealingRef.current = false;

    const label = direction && !isRevealingRef.current ? targetRef.current.promptLabel : null;
    setPromptLabel(label);
    if (label) setPromptDirection(direction);
  }, []);

  const revealTarget = useCallback(() => {
    const y = getRevealOffset(boundsRef.current, viewportRef.current);
    if (y === viewportRef.current.offset) return;

    isRevealingRef.current = true;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [isMotionReduced]);

  const setTarget = useCallback(
    (target) => {
      targetRef.current = target;
      boundsRef.current = null;
      updatePrompt();
      if (!target || viewportRef.current.height === 0) return;

      target.view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        if (targetRef.current !== target) return;
        boundsRef.current = { top, height };
        if (target.isAutoRevealed) revealTarget();
        updatePrompt();
      });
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
    updatePrompt();
  }

  function handleDragStart() {
    isRevealingRef.current = false;
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: handleLayout,
      onScroll: handleScroll,
      onScrollBeginDrag: handleDragStart,
    },
    contentRef,
    prompt: promptLabel && { label: promptLabel, direction: promptDirection },
    setTarget,
    revealTarget,
  };
}
