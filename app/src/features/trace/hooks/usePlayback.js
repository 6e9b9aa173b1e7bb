import { useEffect, useMemo, useState } from 'react';

const STEP_INTERVAL_MS = 900;

/**
 * Holds the position in a trace of `stepCount` steps. `actions` keeps its identity, and `seekToStep`
 * and `moveBySteps` pause the playback.
 */
export function usePlayback(stepCount) {
  const [{ stepIndex, isPlaying }, setPlayback] = useState({ stepIndex: 0, isPlaying: false });
  const lastIndex = stepCount - 1;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const nextIndex = stepIndex + 1;
    const timer = setTimeout(
      () => setPlayback({ stepIndex: nextIndex, isPlaying: nextIndex < lastIndex }),
      STEP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, stepIndex, lastIndex]);

  const actions = useMemo(() => {
    const pauseAt = (index) => ({
      stepIndex: Math.min(lastIndex, Math.max(0, index)),
      isPlaying: false,
    });
    return {
      seekToStep: (index) => setPlayback(pauseAt(index)),
      moveBySteps: (offset) => setPlayback((playback) => pauseAt(playback.stepIndex + offset)),
      togglePlayback: () =>
        setPlayback((playback) => ({
          stepIndex: playback.stepIndex === lastIndex ? 0 : playback.stepIndex,
          isPlaying: !playback.isPlaying,
        })),
    };
  }, [lastIndex]);

  return { stepIndex, isPlaying, actions };
}
