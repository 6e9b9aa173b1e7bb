import { parseCode } from '../parseCode';

const COLUMN_COUNT = 28;

function getSegments(code) {
  return parseCode(code, COLUMN_COUNT).flatMap((line) => line.segments);
}

function getSegmentTexts(code) {
  return getSegments(code).map(({ spans }) => spans.map((span) => span.text).join(''));
}

function getBlankIds(code) {
  return getSegments(code)
    .map((segment) => segment.blankId)
    .filter(Boolean);
}

describe('parseCode', () => {
  it.each([
    ['keyword', 'return x;', 'return'],
    ['type', 'TreeNode x;', 'TreeNode'],
    ['type', '@Bean', '@Bean'],
    ['number', 'x = 42;', '42'],
    ['call', 'x.size();', 'size'],
    ['string', 'x = "é😀";', '"é😀"'],
    ['comment', 'x++;\n// note', '// note'],
  ])('highlights a %s in %j', (kind, code, text) => {
    expect(getSegments(code).flatMap((segment) => segment.spans)).toContainEqual({ text, kind });
  });

  it('measures the indent of each line', () => {
    const lines = parseCode('if (a) {\n  b();\n\n}', COLUMN_COUNT);

    expect(lines.map((line) => line.indent)).toEqual([0, 2, 0, 0]);
  });

  it('finds a blank inside an array initializer', () => {
    expect(getBlankIds('return new int[] {{{b1}}, {{b12}}};')).toEqual(['b1', 'b12']);
  });

  it('treats a nested array initializer as Java', () => {
    expect(getBlankIds('int[][] steps = {{0, 1}, {1, 0}};')).toEqual([]);
  });

  it('keeps the punctuation after a blank in the segment of that blank', () => {
    expect(getSegmentTexts('if ({{b1}}) {')).toEqual(['if (', ') {']);
  });

  it('keeps a line that fits in columnCount as one segment', () => {
    const [line] = parseCode('int largestSum = Math.max(current, stack.peek());', 65);

    expect(line.segments).toHaveLength(1);
  });

  it('splits a long line only at token boundaries', () => {
    expect(getSegmentTexts('int largestSum = Math.max(current, stack.peek());')).toEqual([
      'int largestSum = Math.max(',
      'current, ',
      'stack.peek());',
    ]);
  });
});
