import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from '../paths.js';

function readJsonFile(directory, fileName) {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function pickPlanFields({ id, day, topic, difficulty, title }) {
  return { id, day, topic, difficulty, title };
}

const SYLLABUS = readJsonFile(CONTENT_DIRECTORY, 'syllabus.json');
const BUNDLED_PROBLEMS = readJsonFile(OUTPUT_DIRECTORY, 'problems.json');

it('bundles 87 distinct problems', () => {
  expect(new Set(BUNDLED_PROBLEMS.map(({ id }) => id)).size).toBe(87);
});

it('bundles every syllabus entry, in order', () => {
  expect(BUNDLED_PROBLEMS.map(pickPlanFields)).toEqual(SYLLABUS.map(pickPlanFields));
});

it('has problems for each of days 1 to 30', () => {
  const days = [...new Set(BUNDLED_PROBLEMS.map(({ day }) => day))];

  expect(days).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
});
