/** Below the app's 20 s timeout, so that the app receives `model_timeout` before it aborts. */
export const REQUEST_TIMEOUT_MS = 18_000;

export const MAX_BODY_BYTES = 32 * 1024;

/** In UTF-16 code units after trimming, as the app counts it. */
export const MAX_QUESTION_LENGTH = 500;

export const MAX_HISTORY_LENGTH = 6;

/**
 * The size of a reply as a JSON string. Replies come back in `history`, and at this size a full
 * history and any question leave 8 KB of MAX_BODY_BYTES for the problem.
 */
export const MAX_REPLY_BYTES = 3500;

/** Far above a reply's size, because reasoning models count their reasoning against it. */
export const MAX_COMPLETION_TOKENS = 2000;
