import { useSyncExternalStore } from 'react';

// The library's own mock cannot change the connection while a screen is mounted.
const listeners = new Set();
let netInfoState = { isConnected: true };

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const configure = jest.fn();

export function useNetInfo() {
  return useSyncExternalStore(subscribe, () => netInfoState);
}

export function setNetInfoState(nextState) {
  netInfoState = nextState;
  listeners.forEach((listener) => listener());
}

export function resetNetInfo() {
  setNetInfoState({ isConnected: true });
}
