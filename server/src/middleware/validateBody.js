import { formatIssues } from '../utils/formatIssues.js';
import { ProxyError } from '../utils/ProxyError.js';

const MAX_REPORTED_ISSUES = 5;

/** Returns middleware that replaces `request.body` with its value as parsed by `schema`. */
export function validateBody(schema) {
  return (request, _response, next) => {
    if (request.body === undefined) {
      throw new ProxyError(
        'invalid_request',
        'A body of Content-Type application/json is required',
      );
    }

    const { data, error } = schema.safeParse(request.body);
    if (error) {
      const message = formatIssues(error.issues.slice(0, MAX_REPORTED_ISSUES));
      throw new ProxyError('invalid_request', message);
    }

    request.body = data;
    next();
  };
}
