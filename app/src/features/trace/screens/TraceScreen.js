import { useMemo } from 'react';

import { Screen, ScreenHeader } from '../../../shared/components';
import { SolvedProblemGuard } from '../../problems';
import { TracePlayer } from '../components/TracePlayer';
import { getTrace } from '../services/traceCatalog';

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

function getSolutionCode({ codeTemplate, blanks }) {
  return blanks.reduce(
    (code, { id, answer }) => code.replace(`{{${id}}}`, () => answer),
    codeTemplate,
  );
}
