import { registerApp } from './src/registerApp';

registerApp({ proxyUrl: process.env.EXPO_PUBLIC_PROXY_URL });
