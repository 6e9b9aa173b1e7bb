import { View } from 'react-native';

import { TypingDots } from './TypingDots';
import { AppText, EmptyState, Markdown } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { DAILY_FREE_HINT_COUNT } from '../../wallet';
import { getLevelDetails } from '../utils/hintLevels';

const BLOCKED_STATES = {
  busy: {
    icon: 'chatbubble-ellipses-outline',
    title: 'Answering your question',
    message: 'You can get a hint as soon as the tutor has replied.',
  },
  outOfHints: {
    icon: 'bulb-outline',
    tone: 'warning',
    title: 'You’re out of hints',
    message: `${DAILY_FREE_HINT_COUNT} more arrive at midnight. Hints you already have are free to reread.`,
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'Reconnect to get a new hint. Hints you already have are free to reread.',
  },
  unavailable: {
    icon: 'construct-outline',
    title: 'The tutor is unavailable',
    message: 'This version of Refill has no tutor. Tap Check to see which blanks need work.',
  },
};

/** The received `hint` of `level`, or else its progress, what blocks it, or what it will hold. */
export function HintPanel({ level, hint, isPending, tutorStatus }) {
  const styles = useStyles();

  if (hint) return <Markdown text={hint.text} style={styles.panel} />;

  if (isPending) {
    return (
      <View style={[styles.panel, styles.centered]}>
        <TypingDots />
        <AppText align="center">Reading your attempt…</AppText>
      </View>
    );
  }

  if (tutorStatus in BLOCKED_STATES) {
    return <EmptyState {...BLOCKED_STATES[tutorStatus]} style={styles.blocked} />;
  }

  const { name, description } = getLevelDetails(level);
  return (
    <View style={[styles.panel, styles.centered, styles.preview]}>
      <AppText variant="label" align="center">
        {level === 1 ? 'Start with a nudge' : `Up next: ${name}`}
      </AppText>
      <AppText color="textMuted" align="center">
        {description}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    minHeight: 108,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successContainer,
  },
  centered: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  preview: { backgroundColor: colors.background },
  blocked: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
}));
