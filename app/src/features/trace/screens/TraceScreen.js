import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { Screen, ScreenHeader } from '../../../shared/components';
import { SolvedProblemGuard } from '../../problems';
import { TracePlayer } from '../components/TracePlayer';
import { getTrace } from '../services/traceCatalog';

// From iOS 26, a swipe anywhere on a screen goes back, which would compete with the slider.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function TraceScreen() {
  return <SolvedProblemGuard Content={SolutionTrace} />;
}

function SolutionTrace({ problem }) {
  const trace = useMemo(() => getTrace(problem.id), [problem]);

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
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
