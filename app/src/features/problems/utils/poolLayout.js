export const TOKEN_HEIGHT = 44;
export const TOKEN_GAP = 8;

const PARTIAL_ROW_HEIGHT = 24;

/**
 * Returns the tallest pool height within `availableHeight` that ends partway through a row, which
 * is the cue that the pool scrolls.
 */
export function getPoolMaxHeight(availableHeight) {
  const rowHeight = TOKEN_HEIGHT + TOKEN_GAP;
  const fullRowCount = Math.max(1, Math.floor((availableHeight - PARTIAL_ROW_HEIGHT) / rowHeight));
  return fullRowCount * rowHeight + PARTIAL_ROW_HEIGHT;
}
