/** A fault in the content or the toolchain. Commands print its message without a stack trace. */
export class ContentError extends Error {
  name = 'ContentError';
}
