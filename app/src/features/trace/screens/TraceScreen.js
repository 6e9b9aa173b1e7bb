import { DeferredMount, Screen, ScreenHeader } from '../../../shared/components';
import { SolvedProblemGuard } from '../../problems';
import { TracePlayer } from '../components/TracePlayer';

export function TraceScreen() {
  return <SolvedProblemGuard Content={SolutionTrace} />;
}

function SolutionTrace({ problem }) {
  return (
    <Screen>
      <ScreenHeader eyebrow="Watch it run" title={problem.title} />
      <DeferredMount>
        <TracePlayer problem={problem} />
      </DeferredMount>
    </Screen>
  );
}
