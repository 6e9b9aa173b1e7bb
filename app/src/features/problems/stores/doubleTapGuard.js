import { create } from 'zustand';

// Check and "Next problem" occupy the same screen position. Unguarded, the second tap of a
// double tap would skip the result screen or mark the next problem's blanks as missing.
const DOUBLE_TAP_INTERVAL_MS = 350;
const GUARDED_STYLE = { pointerEvents: 'none' };

const useGuardStore = create(() => ({ isActive: false }));

export function startDoubleTapGuard() {
  useGuardStore.setState({ isActive: true });
  setTimeout(() => useGuardStore.setState({ isActive: false }), DOUBLE_TAP_INTERVAL_MS);
}

/** Returns the style that makes a button ignore touches while the guard is active. */
export function useDoubleTapGuardStyle() {
  return useGuardStore((state) => (state.isActive ? GUARDED_STYLE : null));
}
