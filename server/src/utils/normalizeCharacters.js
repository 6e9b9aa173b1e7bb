import { decodeHTMLStrict } from 'entities';

const ASCII_REPLACEMENTS = [
  [/\p{Default_Ignorable_Code_Point}/gu, ''],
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
