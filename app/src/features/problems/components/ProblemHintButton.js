import { router } from 'expo-router';

import { HintButton } from '../../tutor';
import { getProgress, updateProgress, useIsReviewInProgress } from '../stores/progressStore';
import { applyAssistance, applyHintReceipt } from '../utils/progress';
import { getProblemChatRoute } from '../utils/routes';

/** Connects the tutor's hint button to the learner's progress on `problem`. */
export function ProblemHintButton({ problem, style }) {
  const isReview = useIsReviewInProgress(problem.id);

  return (
    <HintButton
      problem={problem}
      isReview={isReview}
      getFilled={() => getProgress(problem.id).filled}
      onHintReceive={() => updateProgress(problem.id, applyHintReceipt)}
      onHintView={() => updateProgress(problem.id, applyAssistance)}
      onAskQuestion={() => router.navigate(getProblemChatRoute(problem.id))}
      style={style}
    />
  );
}
