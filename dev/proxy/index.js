import { DEV_PROXY_PORT } from './port.js';
import { startDevProxy } from './startDevProxy.js';

startDevProxy({ port: DEV_PROXY_PORT }).catch((error) => {
  console.error(`Dev proxy failed to start: ${error.message}`);
  process.exitCode = 1;
});
