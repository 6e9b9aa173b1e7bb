import { readFileSync } from 'node:fs';

const PROBLEMS_URL = new URL('../../../app/src/assets/content/problems.json', import.meta.url);

/** Every problem that ships with the app, reduced to the fields that a request carries. */
export const BUNDLED_PROBLEMS = JSON.parse(readFileSync(PROBLEMS_URL, 'utf8')).map(
  ({ title, statement, codeTemplate, blanks, approach }) => ({
    title,
    statement,
    codeTemplate,
    blanks,
    approach,
  }),
);
