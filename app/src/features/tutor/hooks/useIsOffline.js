import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore, useStore } from 'zustand';

// useNetInfo reports an unknown state in each first render, so a button would flash as online.
const networkStore = createStore(() => ({ isOffline: false }));

// By default netinfo probes a third-party host.
configure({ reachabilityShouldRun: () => false });
addEventListener(({ isConnected }) => networkStore.setState({ isOffline: isConnected === false }));

/** Returns true when the device reports no connection. An unknown state counts as online. */
export function useIsOffline() {
  return useStore(networkStore, (state) => state.isOffline);
}
