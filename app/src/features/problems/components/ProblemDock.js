import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CheckButton } from './CheckButton';
import { CheckFeedback } from './CheckFeedback';
import { ProblemHintButton } from './ProblemHintButton';
import { SolvedActions } from './SolvedActions';
import { TokenPool } from './TokenPool';
import { Button, Dock } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { useAttemptStore } from '../context/AttemptContext';
import { areAllBlanksCorrect } from '../utils/grading';
import { getResultRoute } from '../utils/routes';

/** The pool and the buttons while `problem` is being filled, and the next steps once it is solved. */
export function ProblemDock({ problem }) {
  const isSolved = useAttemptStore(({ attempt }) =>
    areAllBlanksCorrect(attempt.blanks, attempt.marks),
  );

  if (isSolved) {
    return (
      <SolvedActions problemId={problem.id}>
        <Button
          label="Why it works"
          variant="secondary"
          onPress={() => router.navigate(getResultRoute(problem.id))}
          style={styles.button}
        />
      </SolvedActions>
    );
  }

  return (
    <Dock>
      <CheckFeedback problemId={problem.id} />
      <TokenPool />
      <View style={styles.buttonRow}>
        <ProblemHintButton problem={problem} style={styles.hintButton} />
        <CheckButton problem={problem} style={styles.checkButton} />
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  hintButton: { flexShrink: 1 },
  checkButton: { flexGrow: 1, minWidth: 96 },
});
