import { useMemo } from 'react';

import { Screen, ScreenHeader } from '../../../shared/components';
import { SolvedProblemGuard } from '../../problems';
import { TracePlayer } from '../components/TracePlayer';
import { getTrace } from '../services/traceCatalog';
import { getSolutionCode } from '../utils/solutionCode';

export function TraceScreen() {
  return <SolvedProblemGuard Content={SolutionTrace} />;
}

function SolutionTrace({ problem }) {
  const trace = useMemo(() => getTrace(problem.id), [problem]);

  return (
    <Screen>
      <ScreenHeader eyebrow="Watch it run" title={problem.title} />
      <TracePlayer code={getSolutionCode(problem)} trace={trace} />
    </Screen>
  );
}
