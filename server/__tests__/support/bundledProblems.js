import { readFileSync } from 'node:fs';

const PROBLEMS_URL = new URL('../../../app/src/assets/content/problems.json', import.meta.url);

function pickRequestFields({ title, statement, codeTemplate, blanks, approach }) {
  return { title, statement, codeTemplate, blanks, approach };
}

function getJsonByteCount(value) {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Every problem that ships with the app, as a request carries it, from smallest to largest. */
export const BUNDLED_PROBLEMS = JSON.parse(readFileSync(PROBLEMS_URL, 'utf8'))
  .map(pickRequestFields)
  .sort((a, b) => getJsonByteCount(a) - getJsonByteCount(b));
