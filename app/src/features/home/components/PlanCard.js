import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { getDayState } from '../utils/planDays';

const CELL_MARGIN = 2;
const NUMBER_COLORS = { done: 'onPrimary', current: 'heading', open: 'textMuted' };

/**
 * The plan as a grid of days, with `currentDay` outlined. A cell is too small to tap, so the whole
 * card opens the Problems tab at `currentDay`.
 */
export function PlanCard({ planDays, currentDay }) {
  const styles = useStyles();
  const title = `${planDays.length}-day plan`;
  const summary = `${planDays.filter((planDay) => planDay.isDone).length} of ${planDays.length} days done`;

  function openCurrentDay() {
    router.navigate({ pathname: '/problems', params: { day: currentDay, openedAt: Date.now() } });
  }

  return (
    <Touchable aria-label={`${title}, ${summary}`} onPress={openCurrentDay}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption">{summary}</AppText>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        <View style={styles.grid}>
          {planDays.map((planDay) => (
            <DayCell key={planDay.day} day={planDay.day} state={getDayState(planDay, currentDay)} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const DayCell = memo(function DayCell({ day, state }) {
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <View style={[styles.cell, styles[state]]}>
        <AppText variant="tag" color={NUMBER_COLORS[state]} maxFontSizeMultiplier={1.2}>
          {day}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  title: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_MARGIN },
  // Just under a tenth, so that rounding never wraps the tenth cell of a row.
  column: { width: '9.99%', padding: CELL_MARGIN },
  cell: {
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
  open: { backgroundColor: colors.surfaceMuted },
  done: { backgroundColor: colors.primary },
  current: {
    borderWidth: 2,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.successContainer,
  },
}));
