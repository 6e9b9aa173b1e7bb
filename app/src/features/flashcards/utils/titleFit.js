// Advance widths of Montserrat Bold in em, by class of character. The first matching class applies.
const CHARACTER_CLASSES = [
  { pattern: /[mwMW@]/, width: 1.06 },
  { pattern: /[ijlI.,()'-]/, width: 0.36 },
  { pattern: /[frt]/, width: 0.44 },
  { pattern: /[A-Z]/, width: 0.78 },
  { pattern: /./, width: 0.67 },
];

function estimateWordWidth(word) {
  return [...word]
    .map((character) => CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character)).width)
    .reduce((sum, width) => sum + width, 0);
}

/** Returns the largest font size at which each word of `title` fits in `lineWidth` dp. */
export function getMaxFontSize(title, lineWidth) {
  return Math.floor(lineWidth / Math.max(...title.split(' ').map(estimateWordWidth)));
}
