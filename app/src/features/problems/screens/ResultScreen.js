import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeferredMount, IconButton, Screen } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { ResultSummary } from '../components/ResultSummary';
import { SolutionExplanation } from '../components/SolutionExplanation';
import { SolvedActions } from '../components/SolvedActions';
import { SolvedProblemGuard } from '../components/SolvedProblemGuard';

export function ResultScreen() {
  return <SolvedProblemGuard Content={Result} />;
}

function Result({ problem }) {
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton label="Close" icon="close" onPress={() => router.back()} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ResultSummary problem={problem} />
        <DeferredMount>
          <SolutionExplanation problem={problem} />
        </DeferredMount>
      </ScrollView>
      <SolvedActions problemId={problem.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: 6, paddingLeft: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
});
