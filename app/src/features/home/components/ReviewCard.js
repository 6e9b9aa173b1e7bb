import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, IconCircle, ListRow } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { formatCount } from '../../../shared/utils/formatCount';
import { getReviewRoute } from '../../problems';

/** Opens the first of `dueProblems`; each result screen then leads to the next. */
export function ReviewCard({ dueProblems }) {
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle icon="repeat" tone="success" size={44} />}
        title="Solve again"
        subtitle={`${formatCount(dueProblems.length, 'problem')} due for review`}
        onPress={() => router.navigate(getReviewRoute(dueProblems[0].id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
