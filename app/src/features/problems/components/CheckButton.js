import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../shared/components';
import { playErrorHaptic, playSuccessHaptic } from '../../../shared/services/haptics';
import { useAttemptActions } from '../context/AttemptContext';
import { startDoubleTapGuard, useDoubleTapGuardStyle } from '../stores/doubleTapGuard';
import { areAllBlanksCorrect } from '../utils/grading';
import { formatCheckResult } from '../utils/labels';
import { getResultRoute } from '../utils/routes';

/** Grades the attempt at `problem`, and opens the result screen on a solve. */
export function CheckButton({ problem, style }) {
  const { checkBlanks } = useAttemptActions();
  const guardStyle = useDoubleTapGuardStyle();

  function handlePress() {
    const marks = checkBlanks();
    AccessibilityInfo.announceForAccessibility(formatCheckResult(problem.blanks, marks));

    if (areAllBlanksCorrect(problem.blanks, marks)) {
      playSuccessHaptic();
      startDoubleTapGuard();
      router.navigate(getResultRoute(problem.id));
    } else {
      playErrorHaptic();
    }
  }

  return <Button label="Check" onPress={handlePress} style={[style, guardStyle]} />;
}
