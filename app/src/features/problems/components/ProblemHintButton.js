import { router } from 'expo-router';
import { useCallback } from 'react';

import { HintButton } from '../../tutor';
import { getProgress, updateProgress } from '../stores/progressStore';
import { applyHintView } from '../utils/progress';
import { getProblemChatRoute } from '../utils/routes';

/** Connects the tutor's hint button to the learner's progress on `problem`. */
export function ProblemHintButton({ problem, style }) {
  const recordHintView = useCallback(() => updateProgress(problem.id, applyHintView), [problem.id]);

  return (
    <HintButton
      problem={problem}
      getFilled={() => getProgress(problem.id).filled}
      onHintView={recordHintView}
      onAskQuestion={() => router.navigate(getProblemChatRoute(problem.id))}
      style={style}
    />
  );
}
