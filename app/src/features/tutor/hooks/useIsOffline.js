import { configure, useNetInfo } from '@react-native-community/netinfo';

// By default netinfo probes a third-party host.
configure({ reachabilityShouldRun: () => false });

/** Returns true when the device reports no connection. An unknown state counts as online. */
export function useIsOffline() {
  return useNetInfo().isConnected === false;
}
