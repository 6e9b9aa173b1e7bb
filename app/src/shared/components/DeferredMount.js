import { useDeferredValue } from 'react';

/** Mounts `children` in an interruptible render, so that a screen's transition starts without them. */
export function DeferredMount({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
