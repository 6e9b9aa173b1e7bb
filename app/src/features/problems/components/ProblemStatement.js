import { StyleSheet, View } from 'react-native';

import { DifficultyTag } from './DifficultyTag';
import { AppText, Markdown, Tag } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { useIsReviewInProgress, useProgressStore } from '../stores/progressStore';
import { getStatus } from '../utils/plan';

/** The title, tags, statement and examples of `problem`. */
export function ProblemStatement({ problem }) {
  return (
    <View style={styles.statement}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {problem.title}
        </AppText>
        <DifficultyTag difficulty={problem.difficulty} />
        <StatusTag problemId={problem.id} />
      </View>
      <Markdown text={problem.statement} />
      {problem.examples.map(({ input, output }) => (
        <AppText key={input} variant="codeSmall" color="textMuted">
          {input}{' '}
          <AppText variant="codeSmall" color="success">
            →&nbsp;{output}
          </AppText>
        </AppText>
      ))}
    </View>
  );
}

function StatusTag({ problemId }) {
  const isSolved = useProgressStore((state) => getStatus(state.data, problemId) === 'solved');
  const isReview = useIsReviewInProgress(problemId);

  if (isReview) return <Tag label="Review" icon="repeat" />;
  return isSolved ? <Tag label="Solved" icon="checkmark" /> : null;
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
