export { SolvedProblemGuard } from './components/SolvedProblemGuard';
export { usePlanSummary } from './hooks/usePlanSummary';
export { ProblemChatScreen } from './screens/ProblemChatScreen';
export { ProblemScreen } from './screens/ProblemScreen';
export { ProblemsScreen } from './screens/ProblemsScreen';
export { ResultScreen } from './screens/ResultScreen';
export { loadProblemProgress, resetProgress } from './stores/progressStore';
export { formatPlanPosition } from './utils/labels';
export { getProblemRoute, getReviewRoute } from './utils/routes';
