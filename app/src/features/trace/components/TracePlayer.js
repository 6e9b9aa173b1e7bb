import { useDeferredValue, useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PlaybackControls } from './PlaybackControls';
import { TracePanels } from './TracePanels';
import { usePlayback } from '../hooks/usePlayback';
import { getTrace } from '../services/traceCatalog';
import { getSolutionCode } from '../utils/solutionCode';
import { formatStepAnnouncement } from '../utils/stepText';

/** Steps through the recorded run of the solution of `problem`. */
export function TracePlayer({ problem }) {
  const trace = useMemo(() => getTrace(problem.id), [problem]);
  const code = useMemo(() => getSolutionCode(problem), [problem]);
  const stepCount = trace.steps.length;
  const { stepIndex, isPlaying, actions } = usePlayback(stepCount);
  // The controls update first. The panels follow, and skip the steps that a fast drag passes.
  const step = useDeferredValue(trace.steps[stepIndex]);

  useEffect(() => {
    // Playback advances faster than a screen reader speaks.
    if (isPlaying) return;
    AccessibilityInfo.announceForAccessibility(formatStepAnnouncement({ code, trace, step }));
  }, [isPlaying, code, trace, step]);

  return (
    <>
      <TracePanels code={code} trace={trace} step={step} />
      <PlaybackControls
        stepIndex={stepIndex}
        stepCount={stepCount}
        isPlaying={isPlaying}
        actions={actions}
      />
    </>
  );
}
