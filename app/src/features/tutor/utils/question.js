export const MAX_QUESTION_LENGTH = 500;

/** Returns the length of `question` as the proxy counts it: UTF-16 code units after trimming. */
export function getQuestionLength(question) {
  return question.trim().length;
}

export function isValidQuestion(question) {
  const length = getQuestionLength(question);
  return length > 0 && length <= MAX_QUESTION_LENGTH;
}
