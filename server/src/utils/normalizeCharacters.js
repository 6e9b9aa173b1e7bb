import { decodeHTMLStrict } from 'entities';

import { BOUNDARY_TOKEN } from './tokenizeJava.js';

const ASCII_REPLACEMENTS = [
  [/\p{Default_Ignorable_Code_Point}/gu, ''],
  // An em dash that joins two words is punctuation. Any other may be a minus sign.
  [/(?<! )—(?!\s*\d)/g, BOUNDARY_TOKEN],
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
