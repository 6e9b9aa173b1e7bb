import { Redirect, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../../shared/components';
import { findProblem } from '../services/problemCatalog';
import { useProgressStore } from '../stores/progressStore';
import { canShowSolution } from '../utils/progress';
import { getProblemRoute } from '../utils/routes';

/**
 * Guards a screen that shows answers. It renders `Content` with the route's `problem` if that is
 * solved and not under review, and otherwise opens the problem itself.
 */
export function SolvedProblemGuard({ Content }) {
  const { problemId } = useLocalSearchParams();
  const problem = findProblem(problemId);
  const isAllowed = useProgressStore((state) => canShowSolution(state.data[problemId]));

  if (!problem) return <NotFoundScreen />;
  if (!isAllowed) return <Redirect href={getProblemRoute(problemId)} />;
  return <Content key={problemId} problem={problem} />;
}
