import { useProgressOnFocus } from './useProgressOnFocus';
import { useToday } from '../../../shared/hooks/useToday';
import { PROBLEMS } from '../services/problemCatalog';
import { useLastOpenProblemStore } from '../stores/progressStore';
import { countSolved, findUnsolvedProblem, getPlanDays } from '../utils/plan';
import { getDueProblems } from '../utils/reviewSchedule';

/** Returns the plan's counts, days and due reviews. `currentProblem` is undefined at the end. */
export function usePlanSummary() {
  const progressById = useProgressOnFocus();
  const lastOpenProblemId = useLastOpenProblemStore((state) => state.data.problemId);
  const today = useToday();
  const currentProblem = findUnsolvedProblem(PROBLEMS, progressById, lastOpenProblemId);
  const currentFills = Object.values(progressById[currentProblem?.id]?.filled ?? {});

  return {
    hasStarted: Object.keys(progressById).length > 0,
    problemCount: PROBLEMS.length,
    solvedCount: countSolved(PROBLEMS, progressById),
    currentProblem,
    filledCount: currentFills.filter(Boolean).length,
    planDays: getPlanDays(PROBLEMS, progressById),
    dueProblems: getDueProblems(PROBLEMS, progressById, today),
  };
}
