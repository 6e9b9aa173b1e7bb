import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { NotFoundScreen } from '../../../shared/components';
import { ProblemChat } from '../../tutor';
import { findProblem } from '../services/problemCatalog';
import { getProgress, updateProgress } from '../stores/progressStore';
import { applyAssistance } from '../utils/progress';

export function ProblemChatScreen() {
  const { problemId } = useLocalSearchParams();
  const problem = findProblem(problemId);

  useEffect(() => {
    if (problem) updateProgress(problem.id, applyAssistance);
  }, [problem]);

  if (!problem) return <NotFoundScreen />;

  // The blanks cannot change while the chat covers them, so a subscription is not needed.
  const { filled, status } = getProgress(problem.id);
  return <ProblemChat problem={problem} filled={filled} isSolved={status === 'solved'} />;
}
