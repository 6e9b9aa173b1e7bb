import { View } from 'react-native';

import { AppText, Icon } from '../../../shared/components';
import { createThemedStyles, SPACING } from '../../../shared/styles';
import { describeStep } from '../utils/stepText';

// A longer result, such as a Sudoku board, would cover the code. The values panel draws it in full.
const MAX_RESULT_LINE_COUNT = 3;

/** Says whether the highlighted line of `step` has run, and what it evaluated to. */
export function StepStatus({ step }) {
  const styles = useStyles();
  const { icon, text } = describeStep(step);

  return (
    <View style={styles.bar}>
      <Icon name={icon} size={16} color="onOceanAccent" />
      <AppText variant="caption" color="onOceanMuted" style={styles.text}>
        {text}{' '}
        <AppText variant="code" color="codeType">
          {step.result}
        </AppText>
      </AppText>
    </View>
  );
}

/** The `output` of the run, shown at its last `step`. */
export function FinalStepStatus({ step, output }) {
  const styles = useStyles();

  return (
    <View role="alert" style={[styles.bar, styles.resultBar]}>
      <Icon name="checkmark-circle" size={16} color="onPrimary" />
      <AppText
        variant="captionStrong"
        color="onPrimary"
        numberOfLines={MAX_RESULT_LINE_COUNT}
        style={styles.text}
      >
        {step.result === undefined ? 'Result' : 'Returned'}{' '}
        <AppText variant="code" color="onPrimary">
          {output}
        </AppText>
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.oceanDeep,
  },
  resultBar: { backgroundColor: colors.primary },
  text: { flex: 1 },
}));
