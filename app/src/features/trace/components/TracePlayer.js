import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodePanel } from './CodePanel';
import { PlaybackControls } from './PlaybackControls';
import { FinalStepStatus, StepStatus } from './StepStatus';
import { ValuesPanel } from './ValuesPanel';
import { GUTTER, SPACING } from '../../../shared/styles';
import { usePlayback } from '../hooks/usePlayback';
import { getTrace } from '../services/traceCatalog';
import { getSolutionCode } from '../utils/solutionCode';

/** Steps through the recorded run of the solution of `problem`. */
export function TracePlayer({ problem }) {
  const trace = useMemo(() => getTrace(problem.id), [problem]);
  const code = getSolutionCode(problem);
  const stepCount = trace.steps.length;
  const { stepIndex, isPlaying, actions } = usePlayback(stepCount);
  const step = trace.steps[stepIndex];

  return (
    <>
      <View style={styles.panels}>
        <CodePanel code={code} firstLine={step.firstLine} lastLine={step.lastLine}>
          {stepIndex === stepCount - 1 ? (
            <FinalStepStatus step={step} output={trace.output} />
          ) : (
            <StepStatus step={step} />
          )}
        </CodePanel>
        <ValuesPanel trace={trace} step={step} />
      </View>
      <PlaybackControls
        stepIndex={stepIndex}
        stepCount={stepCount}
        isPlaying={isPlaying}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
