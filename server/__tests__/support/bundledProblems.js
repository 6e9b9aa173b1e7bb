import { PROBLEMS } from '../../../test/support/content.js';

function pickRequestFields({ title, statement, codeTemplate, blanks, approach }) {
  return { title, statement, codeTemplate, blanks, approach };
}

function getJsonByteCount(value) {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Every problem that ships with the app, as a request carries it, from smallest to largest. */
export const BUNDLED_PROBLEMS = PROBLEMS.map(pickRequestFields).sort(
  (a, b) => getJsonByteCount(a) - getJsonByteCount(b),
);
