import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useProgressStore } from '../stores/progressStore';

/**
 * Returns the progress records by problem id. It follows the store only while the screen is
 * focused, so that a token tap does not re-render the tabs under the Problem screen.
 */
export function useProgressOnFocus() {
  const [progressById, setProgressById] = useState(useProgressStore.getState().data);

  useFocusEffect(
    useCallback(() => {
      setProgressById(useProgressStore.getState().data);
      return useProgressStore.subscribe((state) => setProgressById(state.data));
    }, []),
  );

  return progressById;
}
