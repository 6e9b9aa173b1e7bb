import { BOUNDARY_TOKEN } from './tokenizeJava.js';

const CODE_BLOCK_OR_BULLET = /(```.*?```)|^ {0,3}[-+*] /gms;
const SENTENCE_PERIOD = /(?<=\S)\.(?=[*_]{0,3}\s+(?:[`*_]|\p{Lu}(?!\p{Lu})))/gu;
const SENTENCE_EXCLAMATION_MARK = /(?<=[\p{L}\p{N}][`*_]{0,3})!(?=[*_]{0,3}\s)/gu;
const ESCAPE_BACKSLASH = /\\(?=[\p{P}\p{S}])/gu;
const INLINE_MARK = /\*\*|~~|[`_]/g;

/**
 * Removes the escapes and inline marks from `markdown`, and replaces the bullets and sentence ends
 * that would read as Java operators with a boundary token. A single `*` stays: it may multiply.
 */
export function normalizeMarkdown(markdown) {
  return markdown
    .replace(CODE_BLOCK_OR_BULLET, (_match, codeBlock) => codeBlock ?? BOUNDARY_TOKEN)
    .replace(SENTENCE_PERIOD, BOUNDARY_TOKEN)
    .replace(SENTENCE_EXCLAMATION_MARK, BOUNDARY_TOKEN)
    .replace(ESCAPE_BACKSLASH, '')
    .replace(INLINE_MARK, '');
}
