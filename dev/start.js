import { loadEnvironment } from '@refill/server/src/config/settings.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEV_PROXY_PORT } from './proxy/port.js';
import { startDevProxy } from './proxy/startDevProxy.js';

await startDevProxy({ port: DEV_PROXY_PORT, environment: loadEnvironment() }).catch((error) => {
  console.error(`Dev proxy failed to start: ${error.message}`);
  process.exit(1);
});

// Expo keeps the terminal, so its QR code and keys work. Ctrl-C ends Expo, which ends the proxy.
const expoProcess = spawn('expo start --offline', { stdio: 'inherit', shell: true });
const [exitCode] = await once(expoProcess, 'exit');
process.exit(exitCode);
