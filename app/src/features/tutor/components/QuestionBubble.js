import { View } from 'react-native';

import { TutorBubble } from './TutorBubble';
import { TypingDots } from './TypingDots';
import { AppText, Chip } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';

/** The learner's `message` as plain text, over typing dots while pending or Retry once failed. */
export function QuestionBubble({ message, canRetry, onRetry }) {
  const styles = useStyles();

  return (
    <View style={message.status === 'pending' ? styles.pendingQuestion : styles.question}>
      <View style={styles.bubble}>
        <AppText selectable color="onOcean">
          {message.text}
        </AppText>
      </View>
      {message.status === 'pending' && (
        <TutorBubble>
          <TypingDots />
        </TutorBubble>
      )}
      {message.status === 'failed' && (
        <View style={styles.failure}>
          <AppText variant="caption" color="error">
            Not sent
          </AppText>
          <View style={[styles.retry, !canRetry && styles.disabled]}>
            <Chip
              label="Retry"
              icon="refresh"
              disabled={!canRetry}
              onPress={() => onRetry(message)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: { gap: SPACING.xs },
  pendingQuestion: { gap: SPACING.md },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.ocean,
  },
  failure: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.sm },
  // A hitSlop does not extend past the parent's bounds.
  retry: { paddingVertical: SPACING.xs },
  disabled: { opacity: 0.4 },
}));
