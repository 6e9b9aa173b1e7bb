import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button, Dock } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { useToday } from '../../../shared/hooks/useToday';
import { SPACING } from '../../../shared/styles';
import { PROBLEMS } from '../services/problemCatalog';
import { startDoubleTapGuard, useDoubleTapGuardStyle } from '../stores/doubleTapGuard';
import { useProgressStore } from '../stores/progressStore';
import { getNextStep } from '../utils/nextStep';
import { getTraceRoute } from '../utils/routes';

/** The dock of the solved problem `problemId`. `children` are buttons beside "Watch it run". */
export function SolvedActions({ problemId, children }) {
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();
  const nextStep = useProgressStore(
    useShallow((state) => getNextStep(PROBLEMS, state.data, problemId, today)),
  );
  const guardStyle = useDoubleTapGuardStyle();

  function openNextStep() {
    startDoubleTapGuard();
    // dismissTo reuses the Problem route, so Back does not step through solved problems.
    router.dismissTo(nextStep.route);
  }

  return (
    <Dock>
      <View style={styles.row}>
        {children}
        <Button
          label="Watch it run"
          icon={isNarrowScreen ? undefined : 'play'}
          variant="secondary"
          onPress={() => router.navigate(getTraceRoute(problemId))}
          style={styles.button}
        />
      </View>
      <Button
        label={nextStep.label}
        trailingIcon="arrow-forward"
        onPress={openNextStep}
        style={guardStyle}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
