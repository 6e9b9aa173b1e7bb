import {
  CODE_CHARACTER_WIDTH_EM,
  FONT_FAMILIES,
  SPACING,
  TYPOGRAPHY,
} from '../../../shared/styles';

export const MARKER_FONT = { fontFamily: FONT_FAMILIES.code, fontSize: 10, lineHeight: 12 };
export const CELL_GAP = SPACING.xs;

const MIN_CELL_WIDTH = 25;
const MAX_CELL_WIDTH = 36;
const CELL_INSET = 9;
const WIDE_CELL_INSET = 16;

/** Returns the width of the longest of `texts` in the monospaced `font`. */
export function getMaxTextWidth(texts, font) {
  const length = Math.max(0, ...texts.map((text) => text?.length ?? 0));
  return Math.ceil(length * font.fontSize * CODE_CHARACTER_WIDTH_EM);
}

/**
 * Returns a width for each index of the longest of `textLists`, wide enough for every text that the
 * index ever holds. Narrow cells shrink to share one row of `rowWidth`.
 */
export function getCellWidths(textLists, rowWidth) {
  const cellCount = Math.max(1, ...textLists.map((texts) => texts.length));
  const sharedWidth = Math.floor((rowWidth + CELL_GAP) / cellCount) - CELL_GAP;
  const baseWidth = Math.min(MAX_CELL_WIDTH, Math.max(MIN_CELL_WIDTH, sharedWidth));

  return Array.from({ length: cellCount }, (_, index) => {
    const texts = textLists.map((textList) => textList[index]);
    const textWidth = getMaxTextWidth(texts, TYPOGRAPHY.code);
    const inset = textWidth + CELL_INSET > MAX_CELL_WIDTH ? WIDE_CELL_INSET : CELL_INSET;
    return Math.min(rowWidth, Math.max(baseWidth, textWidth + inset));
  });
}
