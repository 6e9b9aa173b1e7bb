import '@expo/metro-runtime';

import { registerApp } from '@refill/app/src/registerApp';

import { getDevProxyUrl } from './getDevProxyUrl';

registerApp({ proxyUrl: getDevProxyUrl() });
