import { findUnsolvedProblem } from './plan';
import { getDueProblems } from './reviewSchedule';
import { getProblemRoute, getReviewRoute } from './routes';

/** Returns `{ label, route }` of the action that follows the solve of `problemId` on `today`. */
export function getNextStep(problems, progressById, problemId, today) {
  if (progressById[problemId]?.round.kind === 'review') {
    const dueProblems = getDueProblems(problems, progressById, today);
    const nextReview = dueProblems.find((problem) => problem.id !== problemId);
    if (nextReview) return { label: 'Next review', route: getReviewRoute(nextReview.id) };
  }

  const nextProblem = findUnsolvedProblem(problems, progressById, problemId);
  if (nextProblem) return { label: 'Next problem', route: getProblemRoute(nextProblem.id) };

  return { label: `All ${problems.length} solved`, route: '/' };
}
