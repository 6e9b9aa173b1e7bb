import { MAX_BODY_BYTES } from '../config/limits.js';
import { ProxyError } from '../utils/ProxyError.js';

function convertToProxyError(error) {
  if (error instanceof ProxyError) return error;
  if (error.type === 'entity.too.large') {
    return new ProxyError('payload_too_large', `Request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  // express.json() sets `expose` on the errors that the client caused.
  if (error.expose) {
    // A decompression error has a zlib `code` instead of a `type`.
    const reason = error.type ?? error.code;
    return new ProxyError('invalid_request', `Request body could not be parsed (${reason})`);
  }
  return new ProxyError('internal_error', `Unexpected ${error.name}`);
}

// The message of an unexpected error may quote the request body, so it is left out.
function getStackFrames({ stack, message }) {
  return stack.replace(message, '').match(/(?<=^ +)at .+/gm);
}

/** Sends `proxyError` as the API's error body, and records it for the request log. */
export function sendProxyError(response, proxyError) {
  const { statusCode, code, message } = proxyError;
  response.locals.error = proxyError;
  response.status(statusCode).json({ error: { code, message } });
}

/** Rejects a `request` that matched no route. */
export function rejectUnknownRoute(request) {
  throw new ProxyError('not_found', `No route for ${request.method} ${request.path}`);
}

/** Answers with the API error for `error`, unless the deadline or a disconnect caused it. */
export function respondToError(error, _request, response, next) {
  if (response.locals.signal?.aborted) return;
  if (response.headersSent) return next(error);

  const proxyError = convertToProxyError(error);
  if (proxyError.code === 'internal_error') response.locals.stackFrames = getStackFrames(error);
  sendProxyError(response, proxyError);
}
