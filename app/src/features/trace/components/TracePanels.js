import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodePanel } from './CodePanel';
import { FinalStepStatus, StepStatus } from './StepStatus';
import { ValuesPanel } from './ValuesPanel';
import { GUTTER, SPACING } from '../../../shared/styles';

/** The `code` and the variables of `trace` at `step`. */
export const TracePanels = memo(function TracePanels({ code, trace, step }) {
  return (
    <View style={styles.panels}>
      <CodePanel code={code} firstLine={step.firstLine} lastLine={step.lastLine}>
        {step === trace.steps.at(-1) ? (
          <FinalStepStatus step={step} output={trace.output} />
        ) : (
          <StepStatus step={step} />
        )}
      </CodePanel>
      <ValuesPanel trace={trace} step={step} />
    </View>
  );
});

const styles = StyleSheet.create({
  panels: { flex: 1, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
