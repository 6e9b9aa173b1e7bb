import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../utils/localDate';

/** Returns the current local date. It updates at midnight and when the app state changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}

function subscribeToDateChanges(listener) {
  let midnightTimer;

  function checkDate() {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(checkDate, startOfTomorrow() - Date.now());
    listener();
  }

  checkDate();
  const subscription = AppState.addEventListener('change', checkDate);

  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}
