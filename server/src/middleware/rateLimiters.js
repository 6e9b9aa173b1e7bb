import { rateLimit } from 'express-rate-limit';

import { ProxyError } from '../utils/ProxyError.js';

const WINDOW_MS = 24 * 60 * 60 * 1000;

function createDailyLimiter({ scope, ...options }) {
  return rateLimit({
    ...options,
    windowMs: WINDOW_MS,
    // These headers would publish the proxy's total traffic.
    legacyHeaders: false,
    // This validation prints the client's address when it fails.
    validate: { ip: false },
    handler(request, response, next) {
      const { limit, resetTime } = request.rateLimit;
      response.set('Retry-After', String(Math.ceil((resetTime - Date.now()) / 1000)));
      next(new ProxyError('rate_limited', `Daily limit of ${limit} requests ${scope} reached`));
    },
  });
}

/** Returns one middleware for each daily limit. `limitInstall` requires a validated body. */
export function createRateLimiters({ perAddress, perInstall, total }) {
  return {
    limitAddress: createDailyLimiter({ scope: 'per address', limit: perAddress }),
    limitInstall: createDailyLimiter({
      scope: 'per install',
      limit: perInstall,
      keyGenerator: (request) => request.body.installId,
    }),
    limitTotal: createDailyLimiter({
      scope: 'in total',
      limit: total,
      keyGenerator: () => 'total',
    }),
  };
}
