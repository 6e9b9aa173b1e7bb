import { ScrollView, StyleSheet } from 'react-native';

import { Logo, Screen, TabHeader, useTabBarClearance } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { GUTTER, SPACING } from '../../../shared/styles';
import { usePlanSummary } from '../../problems';
import { StreakBadge } from '../../streak';
import { BalanceBadge } from '../../wallet';
import { PlanCard } from '../components/PlanCard';
import { ProgressCard } from '../components/ProgressCard';
import { RefreshCard } from '../components/RefreshCard';
import { ReviewCard } from '../components/ReviewCard';

export function HomeScreen() {
  const planSummary = usePlanSummary();
  const paddingBottom = useTabBarClearance();
  const isNarrowScreen = useIsNarrowScreen();
  const { dueProblems, planDays, currentProblem } = planSummary;

  return (
    <Screen>
      <TabHeader leading={<Logo size={38} />} title="Refill">
        <StreakBadge />
        <BalanceBadge variant={isNarrowScreen ? 'compact' : 'full'} />
      </TabHeader>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ProgressCard planSummary={planSummary} />
        <RefreshCard />
        {dueProblems.length > 0 && <ReviewCard dueProblems={dueProblems} />}
        <PlanCard planDays={planDays} currentDay={currentProblem?.day} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
