import { useEffect, useEffectEvent, useState } from 'react';

import { useTutorStatus } from './useTutorStatus';
import { useServices } from '../../../shared/context/ServicesContext';
import { getToday } from '../../../shared/utils/localDate';
import {
  getProblemContextKey,
  requestNextHint,
  useHints,
  useIsHintPending,
} from '../stores/hintStore';
import { findHint, getInitialLevel, getNextHintLevel } from '../utils/hintLevels';

// A fast reply relabels the request button between the two taps of a double tap.
const REQUEST_COOLDOWN_MS = 700;

/** The state of the open hint sheet of `problem`. Selecting the next level also requests it. */
export function useHintSheet({ problem, isReview, getFilled, onHintReceive, onHintView }) {
  const { proxyUrl } = useServices();
  const hints = useHints(problem.id);
  const isHintPending = useIsHintPending(problem.id);
  const tutorStatus = useTutorStatus(getProblemContextKey(problem.id));
  const [selectedLevel, setSelectedLevel] = useState(() =>
    getInitialLevel({ hints, tutorStatus, isHintPending, isReview, today: getToday() }),
  );
  const [isInCooldown, setIsInCooldown] = useState(false);
  const nextLevel = getNextHintLevel(hints);
  const selectedHint = findHint(hints, selectedLevel);
  const reportHintView = useEffectEvent(onHintView);

  useEffect(() => {
    if (selectedHint) reportHintView();
  }, [selectedHint]);

  useEffect(() => {
    if (!isInCooldown) return undefined;

    const timer = setTimeout(() => setIsInCooldown(false), REQUEST_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isInCooldown]);

  function selectLevel(level) {
    setSelectedLevel(level);
    if (level !== nextLevel || tutorStatus !== 'ready') return;

    setIsInCooldown(true);
    requestNextHint({ proxyUrl, problem, filled: getFilled(), onReceive: onHintReceive });
  }

  return {
    hints,
    nextLevel,
    selectedLevel,
    selectedHint,
    tutorStatus,
    isHintPending,
    isInCooldown,
    selectLevel,
  };
}
