import { CODE_CHARACTER_WIDTH, getContentWidth } from '../styles';

// The part of the content column that code cannot use in a chat bubble, its narrowest container.
const RESERVED_WIDTH = 132;
const NARROW_INDENT_FRACTION = 0.6;

/**
 * Returns the `columnCount` that fits on a line of any code block in a window of `width` at
 * `fontScale`, and `indentWidth`, the width of one column of indentation.
 */
export function getCodeMetrics({ width, fontScale, isNarrowScreen }) {
  const characterWidth = CODE_CHARACTER_WIDTH * fontScale;
  return {
    columnCount: Math.floor((getContentWidth(width) - RESERVED_WIDTH) / characterWidth),
    indentWidth: isNarrowScreen ? characterWidth * NARROW_INDENT_FRACTION : characterWidth,
  };
}
