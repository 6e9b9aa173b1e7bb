import { useCallback, useEffect, useState } from 'react';

const STEP_INTERVAL_MS = 900;

/** Holds the position in a trace of `stepCount` steps. Moving by hand pauses the playback. */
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

  const seekToStep = useCallback(
    (index) => setPlayback({ stepIndex: index, isPlaying: false }),
    [],
  );

  function togglePlayback() {
    setPlayback({ stepIndex: stepIndex === lastIndex ? 0 : stepIndex, isPlaying: !isPlaying });
  }

  return { stepIndex, isPlaying, seekToStep, togglePlayback };
}
