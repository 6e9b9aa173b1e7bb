import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Card, IconCircle, ListRow } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { formatCount } from '../../../shared/utils/formatCount';
import { useDueTrickyCount } from '../../flashcards';

export function RefreshCard() {
  const dueTrickyCount = useDueTrickyCount();
  const subtitle =
    dueTrickyCount > 0
      ? `${formatCount(dueTrickyCount, 'tricky card')} due`
      : 'Five cards take about three minutes';

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle icon="albums" tone="warning" size={44} />}
        title="Java and Spring Boot cards"
        subtitle={subtitle}
      />
      <Button
        label="Start Refresh"
        variant="secondary"
        onPress={() => router.navigate('/refresh')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: 6 },
});
