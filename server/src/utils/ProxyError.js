const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  refused: 422,
  answer_leak: 422,
  rate_limited: 429,
  internal_error: 500,
  model_unavailable: 502,
  model_timeout: 504,
};

/** A failure that the API reports to the client as `{ error: { code, message } }`. */
export class ProxyError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ProxyError';
    this.code = code;
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
