import { tokenizeJava } from '@refill/server/src/utils/tokenizeJava.js';

import { checkRange } from './checkRange.js';
import { fillTemplate, getAnswers } from '../problems/template.js';

const LINE_LENGTH = { max: 52, unit: 'columns' };
const FORBIDDEN_PATTERNS = [
  { pattern: /\t|^( {2})* \S/, message: 'is not indented by a multiple of two spaces' },
  { pattern: /^\s*public\b/, message: 'has the public modifier' },
  { pattern: /^\s*(import|package|class Solution)\b/, message: 'belongs to the implicit wrapper' },
];
const LITERAL_OR_COMMENT = /'(\\.|[^'\\\n])+'|"(\\.|[^"\\\n])*"|\/\/.*/g;
const LOOP_KEYWORD = /\b(for|while)\s*(?=\()/g;
// A semicolon follows the condition of a do-while loop.
const LOOP_HEADER_END = /^ *[{;]? *\n/;
const CLASS_DECLARATION = /\bclass \w+/g;
const METHOD_DECLARATION = /\w[^;{}()]*\([^()]*\)/g;
const DEFAULT_CONSTRUCTOR = /^\w+\(\)$/;

function checkLine(line, index) {
  const field = `code line ${index + 1} "${line.trim()}"`;
  const patternFaults = FORBIDDEN_PATTERNS.filter(({ pattern }) => pattern.test(line)).map(
    ({ message }) => `${field}: ${message}`,
  );
  return [...checkRange(field, line.length, LINE_LENGTH), ...patternFaults];
}

function skipParentheses(code, openIndex) {
  let depth = 0;
  let index = openIndex;
  do {
    if (code[index] === '(') depth += 1;
    if (code[index] === ')') depth -= 1;
    index += 1;
  } while (depth > 0 && index < code.length);
  return index;
}

function checkLoopBodies(solution) {
  const code = solution.replace(LITERAL_OR_COMMENT, '');
  return [...code.matchAll(LOOP_KEYWORD)]
    .map((match) => skipParentheses(code, match.index + match[0].length))
    .filter((bodyIndex) => !LOOP_HEADER_END.test(code.slice(bodyIndex)))
    .map((bodyIndex) => code.slice(0, bodyIndex).split('\n').length)
    .map((lineNumber) => `code line ${lineNumber}: the loop body is not on its own line`);
}

/** Checks the line lengths, indentation, modifiers and loops of the solved code of `problem`. */
export function checkCodeLayout(problem) {
  const solution = fillTemplate(problem.code, getAnswers(problem));
  return [...solution.split('\n').flatMap(checkLine), ...checkLoopBodies(solution)];
}

function normalizeDeclarations(code) {
  const withoutParameterNames = tokenizeJava(code)
    .join(' ')
    .replace(/\w+ (?=[,)])/g, '');
  return ` ${withoutParameterNames} `;
}

/** Checks that `code` declares each class and method of `signature`, under any parameter names. */
export function checkSignature({ code, signature }) {
  const normalizedCode = normalizeDeclarations(code);
  return [...(signature.match(CLASS_DECLARATION) ?? []), ...signature.match(METHOD_DECLARATION)]
    .filter((declaration) => !DEFAULT_CONSTRUCTOR.test(declaration))
    .filter((declaration) => !normalizedCode.includes(`${normalizeDeclarations(declaration)}{`))
    .map((declaration) => `code: does not declare "${declaration}"`);
}
