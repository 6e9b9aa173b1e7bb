import { readFileSync } from 'node:fs';

// Jest and Playwright both run from the repository root, and import JSON in incompatible ways.
export function readContentFile(fileName) {
  return JSON.parse(readFileSync(`app/src/assets/content/${fileName}`, 'utf8'));
}

export const PROBLEMS = readContentFile('problems.json');

export function getProblem(problemId) {
  return PROBLEMS.find((problem) => problem.id === problemId);
}

export function getAnswers(problemId) {
  return getProblem(problemId).blanks.map((blank) => blank.answer);
}

export const LONGEST_PROBLEM = PROBLEMS.toSorted(
  (first, second) => second.codeTemplate.length - first.codeTemplate.length,
)[0];
