import { highlightJava } from './highlightJava';

const LEADING_BLANK = /^\{\{(b\d+)\}\}/;

// A line may wrap after a space or an opening parenthesis, and before a blank. An empty pair of
// parentheses and the brace that ends a line stay with the text before them.
const WRAP_POINT = /(?<= )(?! |\{$)|(?<=\()(?!\))|(?=\{\{b\d+\}\})/;

/**
 * Splits Java `code` into lines of `{ indent, segments }`. A segment is the unit of wrapping,
 * `{ blankId, spans }`: an optional blank, written `{{b1}}`, and then highlighted `{ text, kind }`.
 * The first `columnCount` columns never wrap, so they form one segment, which saves a view per word.
 */
export function parseCode(code, columnCount) {
  const characterKinds = highlightJava(code);
  let lineOffset = 0;

  return code.split('\n').map((line) => {
    const lineKinds = characterKinds.slice(lineOffset, lineOffset + line.length);
    lineOffset += line.length + 1;
    return parseLine(line, lineKinds, columnCount);
  });
}

function parseLine(line, kinds, columnCount) {
  const indent = line.length - line.trimStart().length;
  let end = indent;

  const segments = splitAtWrapPoints(line.trimStart(), columnCount - indent).map((text) => {
    const [blankMarker = '', blankId = null] = text.match(LEADING_BLANK) ?? [];
    const start = end + blankMarker.length;
    end += text.length;
    return { blankId, spans: groupSpans(line.slice(start, end), kinds.slice(start, end)) };
  });
  return { indent, segments };
}

function splitAtWrapPoints(text, maxHeadLength) {
  const pieces = text.split(WRAP_POINT);
  let head = '';
  while (pieces.length > 0 && !LEADING_BLANK.test(pieces[0])) {
    if (head.length + pieces[0].length > maxHeadLength) break;
    head += pieces.shift();
  }
  return [head, ...pieces].filter(Boolean);
}

function groupSpans(text, kinds) {
  const spans = [];
  kinds.forEach((kind, index) => {
    if (kind === kinds[index - 1]) spans[spans.length - 1].text += text[index];
    else spans.push({ text: text[index], kind });
  });
  return spans;
}
