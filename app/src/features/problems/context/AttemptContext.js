import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createAttemptStore } from '../stores/createAttemptStore';
import { prepareProgress, recordProblemOpen } from '../stores/progressStore';

const AttemptContext = createContext(null);

/** Opens `problem` in `mode` and provides the attempt's store. Both props are read once. */
export function AttemptProvider({ problem, mode, children }) {
  const [initialProgress] = useState(() => prepareProgress(problem, mode));
  const [store] = useState(() => createAttemptStore(problem, initialProgress));

  useEffect(() => recordProblemOpen(initialProgress), [initialProgress]);

  return <AttemptContext value={store}>{children}</AttemptContext>;
}

/** Returns `selector({ attempt, checkCount })`, and re-renders only when that value changes. */
export function useAttemptStore(selector) {
  return useStore(use(AttemptContext), selector);
}

export function useAttemptActions() {
  return useAttemptStore((state) => state.actions);
}
