import { pino } from 'pino';

import { loadEnvironment, parseModelSettings, parseServerSettings } from './src/config/settings.js';
import { createApp } from './src/createApp.js';
import { createRemoteTutorModel } from './src/services/remoteTutorModel.js';
import { closeServerGracefully, startHttpServer } from './src/utils/httpServer.js';

const logger = pino();

async function startProxy() {
  const environment = loadEnvironment();
  const tutorModel = createRemoteTutorModel(parseModelSettings(environment));
  const settings = parseServerSettings(environment);
  const server = await startHttpServer(createApp({ tutorModel, settings, logger }), settings);

  process.once('SIGTERM', () => {
    closeServerGracefully(server);
    logger.info('SIGTERM received; finishing requests in flight');
  });
  logger.info({ port: server.address().port }, 'Proxy listening');
}

startProxy().catch((error) => {
  console.error(`Proxy failed to start: ${error.message}`);
  process.exitCode = 1;
});
