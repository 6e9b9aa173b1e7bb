import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AutoScrollView, CodeBlock, NotFoundScreen, Screen } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { Blank } from '../components/Blank';
import { ProblemDock } from '../components/ProblemDock';
import { ProblemHeader } from '../components/ProblemHeader';
import { ProblemStatement } from '../components/ProblemStatement';
import { AttemptProvider } from '../context/AttemptContext';
import { findProblem } from '../services/problemCatalog';

export function ProblemScreen() {
  const { problemId, mode } = useLocalSearchParams();
  const problem = findProblem(problemId);
  if (!problem) return <NotFoundScreen />;

  return (
    <AttemptProvider key={`${problemId}:${mode}`} problem={problem} mode={mode}>
      <Screen>
        <ProblemHeader problem={problem} />
        <AutoScrollView contentStyle={styles.content}>
          <ProblemStatement problem={problem} />
          <CodeBlock code={problem.codeTemplate} BlankComponent={Blank} />
        </AutoScrollView>
        <ProblemDock problem={problem} />
      </Screen>
    </AttemptProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
});
