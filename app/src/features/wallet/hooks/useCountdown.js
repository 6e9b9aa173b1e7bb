import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 1000;

/** Returns what remains of `durationSeconds`. It stops while `isPaused` and in the background. */
export function useCountdown({ durationSeconds, isPaused }) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isRunning = appState === 'active' && !isPaused && remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;

    const timer = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(seconds - 1, 0)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
