import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { setNetInfoState } from './mockNetInfo';

const appStateListeners = new Set();

/** Makes the preset's AppState mock deliver the events of `setAppState`. */
export function installAppStateMock() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** Moves the app to `appState`: "active" or "background". */
export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Leaves the app in the background until the local time `dateTime`. */
export async function reopenAppAt(dateTime) {
  await setAppState('background');
  jest.setSystemTime(new Date(dateTime));
  await setAppState('active');
}

export function disconnectNetwork() {
  return act(async () => setNetInfoState({ isConnected: false }));
}

export function connectNetwork() {
  return act(async () => setNetInfoState({ isConnected: true }));
}
