import { ScrollView, View } from 'react-native';

import { AppText, EmptyState, Icon, Touchable } from '../../../shared/components';
import {
  createThemedStyles,
  GUTTER,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../shared/styles';

/** An empty chat: where questions go, and `starterQuestions` that a tap passes to `onSend`. */
export function ChatIntro({ contextType, starterQuestions, canSend, onSend }) {
  const styles = useStyles();
  const starterColor = canSend ? 'link' : 'textMuted';

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="chatbubble-ellipses-outline"
        tone="success"
        title={`Ask about this ${contextType}`}
        message="Your questions go to an AI model, so leave out personal details."
      />
      <View style={styles.starters}>
        {starterQuestions.map((question) => (
          <Touchable
            key={question}
            aria-label={question}
            disabled={!canSend}
            onPress={() => onSend(question)}
            style={[styles.starter, canSend && styles.enabledStarter]}
          >
            <AppText variant="captionStrong" color={starterColor} style={styles.starterText}>
              {question}
            </AppText>
            {canSend && <Icon name="arrow-up" size={16} color="link" />}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  starters: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  enabledStarter: { backgroundColor: colors.surface },
  starterText: { flex: 1 },
}));
