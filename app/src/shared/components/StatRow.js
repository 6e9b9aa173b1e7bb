import { StyleSheet, View } from 'react-native';

import { SPACING } from '../styles';
import { AppText } from './AppText';
import { Card } from './Card';

/** A row of tiles, one for each `{ value, label }` in `stats`. */
export function StatRow({ stats, tileStyle }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.tile, tileStyle]}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: 76, alignItems: 'center', padding: SPACING.md },
});
