import { useEffect, useRef } from 'react';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSuccessHaptic } from '../../../shared/services/haptics';

const PAGE_ANIMATION = { type: 'timing', duration: 280, easing: Easing.out(Easing.cubic) };

// Greater than the touch slop of a ScrollView, so that a drag on an overflowing card scrolls it.
const PAN_ACTIVATION_OFFSET = 20;

// In dp per second. A slower release has no reliable direction.
const MIN_FLING_VELOCITY = 100;

/**
 * Returns the Carousel props that page through the deck of `sessionStore`. Paging past the last
 * card completes the session.
 */
export function useDeckPaging(sessionStore) {
  const { deck, showCard, completeSession } = sessionStore.getState();
  const lastCardIndex = deck.length - 1;
  const progress = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const pageHeight = useSharedValue(0);
  const isPagingRef = useRef(false);

  useEffect(() => showCard(0), [showCard]);

  function handleScrollStart() {
    isPagingRef.current = true;
  }

  function handleLayout(event) {
    isPagingRef.current = false;
    pageHeight.set(Math.round(event.nativeEvent.layout.height));
  }

  // A resize also moves `progress` for a frame, which would store unseen cards as seen.
  function handleIndexChange(index) {
    if (isPagingRef.current) showCard(index);
  }

  // onSnapToItem alone would omit a card whose animation the next swipe interrupts.
  useAnimatedReaction(
    () => Math.min(Math.round(progress.get()), lastCardIndex),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(handleIndexChange, index);
    },
  );

  function handleSnap(index) {
    // With reduced motion, both the carousel and `snapStationaryDrag` report a snap.
    if (sessionStore.getState().status !== 'active') return;

    isPagingRef.current = false;
    showCard(Math.min(index, lastCardIndex));
    if (index <= lastCardIndex) return;

    playSuccessHaptic();
    completeSession();
  }

  // The carousel would return a drag that ends at rest to its first page, whatever its distance.
  function snapStationaryDrag({ velocityY }) {
    'worklet';
    if (Math.abs(velocityY) >= MIN_FLING_VELOCITY) return;

    const nearestIndex = clamp(
      Math.round(-scrollOffset.get() / pageHeight.get()),
      0,
      lastCardIndex + 1,
    );
    scrollOffset.set(
      withTiming(-nearestIndex * pageHeight.get(), PAGE_ANIMATION, (isFinished) => {
        if (isFinished) scheduleOnRN(handleSnap, nearestIndex);
      }),
    );
  }

  function configurePanGesture(gesture) {
    gesture
      .activeOffsetY([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
      .onEnd(snapStationaryDrag);
  }

  return {
    animation: PAGE_ANIMATION,
    progress,
    scrollOffsetValue: scrollOffset,
    onConfigurePanGesture: configurePanGesture,
    onLayout: handleLayout,
    onScrollStart: handleScrollStart,
    onSnapToItem: handleSnap,
  };
}
