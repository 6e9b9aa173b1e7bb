import express from 'express';
import helmet from 'helmet';

import { rejectUnknownRoute, respondToError } from './middleware/errorHandler.js';
import { logRequests } from './middleware/requestLogger.js';
import { createTutorRouter } from './routes/tutorRoutes.js';

/**
 * Returns the proxy's Express app. `tutorModel` has `generateHint` and `generateChatReply`. Each
 * takes the validated body without `installId`, then `{ signal, previousReplyLeaked }`, and
 * resolves to the reply text.
 */
export function createApp({ tutorModel, settings, logger }) {
  const app = express();
  app.set('trust proxy', settings.trustProxyHops);
  app.disable('etag');

  app.use(logRequests(logger));
  app.use(helmet());
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use(createTutorRouter({ tutorModel, settings }));
  app.use(rejectUnknownRoute);
  app.use(respondToError);

  return app;
}
