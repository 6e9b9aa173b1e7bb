import { decodeHTMLStrict } from 'entities';

import { BOUNDARY_TOKEN } from './tokenizeJava.js';

const ASCII_REPLACEMENTS = [
  [/\p{Default_Ignorable_Code_Point}/gu, ''],
  // An unspaced em dash before a code span is punctuation. Any other may be a minus sign.
  [/(?<! )—(?=`)/g, BOUNDARY_TOKEN],
  [/\p{Dash}/gu, '-'],
  [/[×·⋅∗]/g, '*'],
  [/[÷∕⁄]/g, '/'],
  [/[≤⩽≦]/g, '<='],
  [/[≥⩾≧]/g, '>='],
  [/≠/g, '!='],
  [/≡/g, '=='],
  [/≪/g, '<<'],
  [/≫/g, '>>'],
  [/∧/g, '&&'],
  [/∨/g, '||'],
  [/¬/g, '!'],
  [/→/g, '->'],
  [/[‘’′]/g, "'"],
  [/[“”]/g, '"'],
];

/** Decodes the HTML entities in `text` and replaces Unicode operators and quotes with ASCII. */
export function normalizeCharacters(text) {
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    decodeHTMLStrict(text).normalize('NFKC'),
  );
}
