import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEV_PROXY_PORT } from '../proxy/port';

/** Returns the URL of the dev proxy, which runs on the host that served the bundle. */
export function getDevProxyUrl() {
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
  const { hostname } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${DEV_PROXY_PORT}`;
}
