import { useDeferredValue } from 'react';

import { Screen, ScreenHeader } from '../../../shared/components';
import { SolvedProblemGuard } from '../../problems';
import { TracePlayer } from '../components/TracePlayer';

export function TraceScreen() {
  return <SolvedProblemGuard Content={SolutionTrace} />;
}

function SolutionTrace({ problem }) {
  // The screen transition starts with the header, and the player renders while it runs.
  const isPlayerMounted = useDeferredValue(true, false);

  return (
    <Screen>
      <ScreenHeader eyebrow="Watch it run" title={problem.title} />
      {isPlayerMounted && <TracePlayer problem={problem} />}
    </Screen>
  );
}
