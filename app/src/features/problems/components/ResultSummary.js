import { StyleSheet, View } from 'react-native';

import { Confetti } from './Confetti';
import { ResultHeader, StatRow, Tag } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { SPACING } from '../../../shared/styles';
import { pluralizeNoun } from '../../../shared/utils/formatCount';
import { PROBLEMS } from '../services/problemCatalog';
import { useProgressStore } from '../stores/progressStore';
import { formatReviewDate } from '../utils/labels';
import { countSolved, getPlanDay } from '../utils/plan';
import { isFirstTrySolve } from '../utils/round';

/** How the last round at `problem` went, when it returns for review, and its complexity. */
export function ResultSummary({ problem }) {
  const { round, review } = useProgressStore((state) => state.data[problem.id]);
  const solvedCount = useProgressStore((state) => countSolved(PROBLEMS, state.data));
  const isDayDone = useProgressStore(
    (state) => getPlanDay(PROBLEMS, state.data, problem.day).isDone,
  );
  const today = useToday();

  return (
    <View style={styles.summary}>
      <Confetti />
      <ResultHeader
        icon="checkmark"
        title="Solved!"
        subtitle={`${problem.title} · ${solvedCount} of ${PROBLEMS.length}`}
      />
      <View style={styles.tags}>
        {isFirstTrySolve(round) && <Tag label="First try" icon="star" tone="warning" />}
        {round.isAssisted && <Tag label="With help" icon="bulb-outline" />}
        {round.kind === 'first' && isDayDone && (
          <Tag label={`Day ${problem.day} complete`} icon="trophy" tone="success" />
        )}
        {review && <Tag label={formatReviewDate(review.dueDate, today)} icon="repeat" />}
      </View>
      <StatRow
        stats={[
          { value: round.checkCount, label: pluralizeNoun(round.checkCount, 'check') },
          { value: problem.approach.timeComplexity, label: 'time' },
          { value: problem.approach.spaceComplexity, label: 'space' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingTop: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
