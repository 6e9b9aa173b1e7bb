import {
  hasAnyModelSetting,
  parseModelSettings,
  parseServerSettings,
} from '@refill/server/src/config/settings.js';
import { createApp } from '@refill/server/src/createApp.js';
import { createRemoteTutorModel } from '@refill/server/src/services/remoteTutorModel.js';
import { startHttpServer } from '@refill/server/src/utils/httpServer.js';
import cors from 'cors';

import { buildScriptedChatReply } from './scriptedChat.js';
import { buildScriptedHint } from './scriptedHints.js';

const scriptedTutorModel = {
  generateHint: async (request) => buildScriptedHint(request),
  generateChatReply: async (request) => buildScriptedChatReply(request),
};

// Expo shares this terminal, so only failures are printed.
const logger = {
  info() {},
  error: ({ route, stack = [] }, message) =>
    console.error([`Dev proxy ${route}: ${message}`, ...stack].join('\n  ')),
};

function selectTutor(environment) {
  if (!hasAnyModelSetting(environment)) {
    return {
      tutorModel: scriptedTutorModel,
      description: 'scripted (see server/.env.example to connect a model)',
    };
  }

  const modelSettings = parseModelSettings(environment);
  return {
    tutorModel: createRemoteTutorModel(modelSettings),
    description: `${modelSettings.modelName} at ${new URL(modelSettings.baseUrl).host}`,
  };
}

/**
 * Starts the proxy with CORS on `port` and resolves to its `http.Server`. The tutor is the model
 * that `environment` configures, or the scripted one when it has no model setting.
 */
export async function startDevProxy({ port, environment }) {
  const settings = parseServerSettings(environment);
  const { tutorModel, description } = selectTutor(environment);
  const app = createApp({ tutorModel, settings, logger });
  const handleCors = cors();

  const server = await startHttpServer(
    (request, response) => handleCors(request, response, () => app(request, response)),
    { host: settings.host, port },
  );
  console.log(`AI proxy on port ${server.address().port}. Tutor: ${description}`);
  return server;
}
