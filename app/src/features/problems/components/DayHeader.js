import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, StaticProgressBar } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { formatTopic } from '../utils/labels';

export const DayHeader = memo(function DayHeader({ day, topic, solvedCount, problemCount }) {
  return (
    <View style={styles.header}>
      <View accessible role="heading" style={styles.title}>
        <AppText variant="eyebrow">Day {day}</AppText>
        <AppText variant="heading">{formatTopic(topic)}</AppText>
      </View>
      <StaticProgressBar
        label={`Day ${day} progress`}
        value={solvedCount}
        max={problemCount}
        style={styles.progressBar}
      />
      <AppText aria-hidden variant="caption" align="right" style={styles.count}>
        {solvedCount}/{problemCount}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  progressBar: { width: 64 },
  count: { minWidth: SPACING.xl },
});
