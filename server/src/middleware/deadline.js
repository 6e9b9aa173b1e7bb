import { sendProxyError } from './errorHandler.js';
import { ProxyError } from '../utils/ProxyError.js';

/**
 * Returns middleware that answers with `model_timeout` after `timeoutMs`. It sets
 * `response.locals.signal`, which aborts at that deadline or when the client disconnects.
 */
export function enforceDeadline(timeoutMs) {
  return (_request, response, next) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort();
      if (response.headersSent) return;
      sendProxyError(response, new ProxyError('model_timeout', `No reply within ${timeoutMs} ms`));
    }, timeoutMs);

    // The request's own `close` event fires as soon as its body has been read.
    response.once('close', () => {
      clearTimeout(timer);
      if (!response.writableEnded) controller.abort();
    });

    response.locals.signal = controller.signal;
    next();
  };
}
