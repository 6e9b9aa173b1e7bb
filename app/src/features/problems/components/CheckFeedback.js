import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { OutcomeDetails } from './OutcomeDetails';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { formatCount } from '../../../shared/utils/formatCount';
import { useAttemptActions, useAttemptStore } from '../context/AttemptContext';
import { getOutcome } from '../services/problemCatalog';
import { getFeedback } from '../utils/feedback';

const MAX_HEIGHT_FRACTION = 0.26;

const OUTCOME_SUMMARIES = {
  compile_error: 'doesn’t compile',
  wrong_result: 'gives a wrong result',
  exception: 'throws an exception',
  timeout: 'doesn’t finish',
};

/** Reports the last Check of `problemId`: what a wrong token does, or how many blanks are empty. */
export function CheckFeedback({ problemId }) {
  const feedback = useAttemptStore(useShallow((state) => getFeedback(state.attempt)));
  if (feedback === null) return null;

  if (feedback.kind === 'missing') {
    const title = `${formatCount(feedback.missingCount, 'blank')} still empty`;
    return <FeedbackPanel icon="alert-circle" title={title} />;
  }

  const outcome = getOutcome(problemId, feedback.blankId, feedback.token);
  return (
    <FeedbackPanel
      icon="close-circle"
      title={`Blank ${feedback.blankNumber} ${OUTCOME_SUMMARIES[outcome.kind]}`}
      action={feedback.wrongCount > 1 && <NextWrongBlankButton feedback={feedback} />}
    >
      {!feedback.areOthersCorrect && (
        <AppText variant="caption" color="text">
          If the other blanks were right:
        </AppText>
      )}
      <OutcomeDetails outcome={outcome} />
      <AppText variant="caption" color="text">
        Tap blank {feedback.blankNumber} to try another token.
      </AppText>
    </FeedbackPanel>
  );
}

function FeedbackPanel({ icon, title, action, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <ScrollView
      role="group"
      aria-label="Check result"
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.panel, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.panelContent}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} color="error" />
        <AppText variant="label" color="error" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </ScrollView>
  );
}

function NextWrongBlankButton({ feedback }) {
  const styles = useStyles();
  const { focusBlank } = useAttemptActions();

  return (
    <Touchable
      aria-label="Next wrong blank"
      hitSlop={10}
      onPress={() => focusBlank(feedback.nextBlankId)}
      style={styles.nextButton}
    >
      <AppText variant="tag" color="error">
        {feedback.wrongIndex + 1}/{feedback.wrongCount}
      </AppText>
      <Icon name="chevron-forward" size={14} color="error" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderRadius: RADIUS.card, backgroundColor: colors.errorContainer },
  panelContent: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  nextButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
