import { containsAnyAnswer, getHiddenAnswers } from './leakFilter.js';
import { MAX_REPLY_BYTES } from '../config/limits.js';
import { ProxyError } from '../utils/ProxyError.js';

const MAX_ATTEMPT_COUNT = 2;

function assertReplySize(text) {
  const byteCount = Buffer.byteLength(JSON.stringify(text));
  if (byteCount > MAX_REPLY_BYTES) {
    const message = `Model reply has ${byteCount} bytes; the limit is ${MAX_REPLY_BYTES}`;
    throw new ProxyError('model_unavailable', message);
  }
}

async function generateFilteredReply(generateReply, hiddenAnswers) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const text = await generateReply({ previousReplyLeaked: attemptIndex > 0 });
    assertReplySize(text);
    if (!containsAnyAnswer(text, hiddenAnswers)) return text;
  }
  throw new ProxyError('answer_leak', `${MAX_ATTEMPT_COUNT} model replies contained an answer`);
}

/** Resolves to `tutorModel`'s hint for `request`, free of answers when `level` is below 4. */
export function getHint(tutorModel, request, signal) {
  return generateFilteredReply(
    (options) => tutorModel.generateHint(request, { ...options, signal }),
    getHiddenAnswers(request.problem, request.level),
  );
}

/** Resolves to `tutorModel`'s reply to `request`, free of answers when `hintLevel` is below 4. */
export function getChatReply(tutorModel, request, signal) {
  return generateFilteredReply(
    (options) => tutorModel.generateChatReply(request, { ...options, signal }),
    request.problem ? getHiddenAnswers(request.problem, request.hintLevel) : [],
  );
}
