import { formatPlanPosition, getProblemRoute } from '../../problems';

/** Returns the text and the action of Home's progress card for the result of `usePlanSummary`. */
export function getProgressCardContent({ currentProblem, hasStarted, filledCount, problemCount }) {
  if (!currentProblem) {
    return {
      eyebrow: 'Plan complete',
      title: `You solved all ${problemCount}!`,
      caption: 'Reviews keep them fresh until interview day.',
      buttonLabel: 'Browse problems',
      route: '/problems',
    };
  }

  const blankCount = currentProblem.blanks.length;
  return {
    eyebrow: formatPlanPosition(currentProblem),
    title: currentProblem.title,
    caption: getCaption({ hasStarted, filledCount, blankCount }),
    buttonLabel: hasStarted ? 'Continue' : `Start day ${currentProblem.day}`,
    route: getProblemRoute(currentProblem.id),
  };
}

function getCaption({ hasStarted, filledCount, blankCount }) {
  if (!hasStarted) return 'Fill the blanks in a working Java solution.';
  if (filledCount === 0) return `${blankCount} blanks to fill`;
  return `${filledCount} of ${blankCount} blanks filled`;
}
