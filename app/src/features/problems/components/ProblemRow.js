import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DifficultyTag } from './DifficultyTag';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { DIFFICULTY_LABELS, formatRowStatus } from '../utils/labels';
import { getProblemRoute, getReviewRoute } from '../utils/routes';

// Above this font scale, a tag beside the title would break the title's longer words.
const MAX_INLINE_TAG_FONT_SCALE = 1.3;

const STATUS_ICONS = {
  not_started: { name: 'ellipse-outline', color: 'textMuted' },
  in_progress: { name: 'contrast', color: 'warning' },
  solved: { name: 'checkmark-circle', color: 'primaryBorder' },
};

/** One problem in the list. A day's rows join into one card through `isFirst` and `isLast`. */
export const ProblemRow = memo(function ProblemRow({
  problem,
  status,
  hasStar,
  isDue,
  isFirst,
  isLast,
}) {
  const styles = useStyles();
  const isTagInline = useWindowDimensions().fontScale <= MAX_INLINE_TAG_FONT_SCALE;
  const statusLabel = formatRowStatus({ status, hasStar, isDue });
  const route = isDue ? getReviewRoute(problem.id) : getProblemRoute(problem.id);

  return (
    <View style={[styles.cardSection, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <Touchable
        aria-label={`${problem.title}, ${DIFFICULTY_LABELS[problem.difficulty]}, ${statusLabel}`}
        onPress={() => router.navigate(route)}
        style={[styles.row, !isFirst && styles.divider]}
      >
        <Icon size={24} {...STATUS_ICONS[status]} />
        <View style={styles.text}>
          <AppText variant="label">{problem.title}</AppText>
          <View style={styles.status}>
            {hasStar && <Icon name="star" size={14} color="warningBorder" />}
            <AppText variant="caption" style={styles.statusLabel}>
              {statusLabel}
            </AppText>
          </View>
          {!isTagInline && <DifficultyTag difficulty={problem.difficulty} />}
        </View>
        {isTagInline && <DifficultyTag difficulty={problem.difficulty} />}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cardSection: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1, alignItems: 'flex-start' },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: SPACING.xs },
  statusLabel: { flexShrink: 1 },
}));
