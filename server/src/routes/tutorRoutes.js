import { json, Router } from 'express';

import { MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from '../config/limits.js';
import { enforceDeadline } from '../middleware/deadline.js';
import { createRateLimiters } from '../middleware/rateLimiters.js';
import { validateBody } from '../middleware/validateBody.js';
import { chatRequestSchema, hintRequestSchema } from '../schemas/requestSchemas.js';
import { getChatReply, getHint } from '../services/replyService.js';

/** Returns the router for `POST /hint` and `POST /chat`, which share their rate limits. */
export function createTutorRouter({ tutorModel, settings }) {
  const { limitAddress, limitInstall, limitTotal } = createRateLimiters(settings.dailyLimits);

  function createHandlers(schema, getReply) {
    async function sendReply(request, response) {
      const { installId, ...tutorRequest } = request.body;
      response.json({ text: await getReply(tutorModel, tutorRequest, response.locals.signal) });
    }

    return [
      enforceDeadline(REQUEST_TIMEOUT_MS),
      limitAddress,
      json({ limit: MAX_BODY_BYTES }),
      validateBody(schema),
      limitInstall,
      // Last, so that rejected requests do not count against the limit that all clients share.
      limitTotal,
      sendReply,
    ];
  }

  return Router()
    .post('/hint', createHandlers(hintRequestSchema, getHint))
    .post('/chat', createHandlers(chatRequestSchema, getChatReply));
}
