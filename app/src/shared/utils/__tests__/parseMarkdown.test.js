import { parseMarkdown } from '../parseMarkdown';

function getDisplayedText(markdown) {
  return parseMarkdown(markdown)
    .flatMap((block) => block.spans)
    .map((span) => span.text)
    .join('');
}

describe('parseMarkdown', () => {
  it('parses bold and inline code', () => {
    expect(parseMarkdown('**Use** `a < b`')[0].spans).toEqual([
      { text: 'Use', kind: 'bold' },
      { text: ' ', kind: 'plain' },
      { text: 'a < b', kind: 'code' },
    ]);
  });

  it('parses inline code inside emphasis', () => {
    expect(parseMarkdown('*Why `seen`?*')[0].spans).toEqual([
      { text: 'Why ', kind: 'plain' },
      { text: 'seen', kind: 'code' },
      { text: '?', kind: 'plain' },
    ]);
  });

  it('parses a fenced code block', () => {
    expect(parseMarkdown('```java\nint a;\n```')).toEqual([{ type: 'code', code: 'int a;' }]);
  });

  it.each([
    ['3. one\n4. two', ['3.', '4.']],
    ['- one\n- two', ['•', '•']],
  ])('gives the list %j the markers %j', (markdown, expectedMarkers) => {
    expect(parseMarkdown(markdown)[0].items.map((item) => item.marker)).toEqual(expectedMarkers);
  });

  it.each([
    'Use Map<String, List<Integer>> here',
    'a * b * c',
    'a*b*c',
    'w *h*d',
    'result *= a* 2',
    '(n - 1)*(n - 2)*(n - 3)',
    'a && b &amp; c',
    '<script>alert(1)</script>',
    '[docs](https://example.com)',
    '![image](https://example.com/a.png)',
    '[i]: index',
  ])('shows %j as typed', (markdown) => {
    expect(getDisplayedText(markdown)).toBe(markdown);
  });
});
