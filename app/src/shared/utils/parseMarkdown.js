import { Lexer } from 'marked';

/**
 * Parses Markdown `text` into blocks: `{ type: 'paragraph', spans }`, `{ type: 'code', code }` and
 * `{ type: 'list', items }`. A span is `{ text, kind }`, where `kind` is plain, bold or code.
 * Emphasis loses its marks. All other syntax, such as HTML, links and images, stays as it was typed.
 */
export function parseMarkdown(text) {
  return parseBlocks(Lexer.lex(text, { gfm: false }));
}

function parseBlocks(tokens) {
  return tokens.filter((token) => token.type !== 'space').map(parseBlock);
}

function parseBlock(token) {
  switch (token.type) {
    case 'code':
      return { type: 'code', code: token.text };
    case 'list':
      return { type: 'list', items: parseListItems(token) };
    case 'heading':
      return { type: 'paragraph', spans: parseSpans(token.tokens, 'bold') };
    case 'paragraph':
    case 'text':
      return { type: 'paragraph', spans: parseSpans(token.tokens, 'plain') };
    default:
      return { type: 'paragraph', spans: [{ text: token.raw.trim(), kind: 'plain' }] };
  }
}

function parseListItems({ items, ordered, start }) {
  return items.map((item, index) => ({
    marker: ordered ? `${start + index}.` : '•',
    blocks: parseBlocks(item.tokens),
  }));
}

function parseSpans(tokens, kind) {
  return tokens.flatMap((token, index) => {
    if (token.type === 'strong') return parseSpans(token.tokens, 'bold');
    if (isEmphasis(tokens, index)) return parseSpans(token.tokens, kind);
    if (token.type === 'codespan') return { text: token.text, kind: 'code' };
    if (token.type === 'escape') return { text: token.text, kind };
    return { text: token.raw, kind };
  });
}

// Markdown also reads the operators of `a*b*c` and `a *= b*c` as emphasis.
function isEmphasis(tokens, index) {
  const { type, raw } = tokens[index];
  const followsSpace = /(^|\s)$/.test(tokens[index - 1]?.raw ?? '');
  const precedesOperand = /^[\w(]/.test(tokens[index + 1]?.raw ?? '');
  return type === 'em' && !raw.startsWith('*=') && followsSpace && !precedesOperand;
}
