/**
 * Returns middleware that writes one `logger` entry per request. An entry holds no client-supplied
 * text: `route` is the matched route rather than the URL, and only 5xx messages are included.
 */
export function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();

    response.once('close', () => {
      const { statusCode, writableEnded, locals } = response;
      const entry = {
        method: request.method,
        route: request.route?.path,
        durationMs: Math.round(performance.now() - startTime),
      };
      const result = { statusCode, errorCode: locals.error?.code };

      if (!writableEnded) {
        logger.info(entry, 'Client disconnected');
      } else if (statusCode >= 500) {
        logger.error({ ...entry, ...result, stack: locals.stackFrames }, locals.error?.message);
      } else {
        logger.info({ ...entry, ...result }, 'Request completed');
      }
    });

    next();
  };
}
