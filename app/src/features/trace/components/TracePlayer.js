import { StyleSheet, View } from 'react-native';

import { CodePanel } from './CodePanel';
import { PlaybackControls } from './PlaybackControls';
import { FinalStepStatus, StepStatus } from './StepStatus';
import { ValuesPanel } from './ValuesPanel';
import { GUTTER, SPACING } from '../../../shared/styles';
import { usePlayback } from '../hooks/usePlayback';

/** Steps through the decoded `trace` of `code`. */
export function TracePlayer({ code, trace }) {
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
