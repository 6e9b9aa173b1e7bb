import { fillTemplate } from './template.js';

// On one line with the first line of the code, so that javac's line numbers are the template's.
const HEADER = 'import java.util.*; import refill.model.*; class Solution { ';

/** Returns the Java compilation unit of `problem` with `tokens` in its blanks. */
export function createProgramSource({ code, judge }, tokens) {
  const driver = judge.driver ? `class Driver extends Solution { ${judge.driver}\n}` : '';
  return `${HEADER}${fillTemplate(code, tokens)}\n} ${driver}`;
}

/** Returns the class, the method and the result parameter that TestInvoker uses for a problem. */
export function getEntryPoint({ signature, judge }) {
  const { driver, resultParameter } = judge;
  if (driver) return { className: 'Driver', methodName: 'run', resultParameter };
  return { className: 'Solution', methodName: signature.match(/\w+(?=\()/)[0], resultParameter };
}
