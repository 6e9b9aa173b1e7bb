export const TOKEN_HEIGHT = 44;
export const TOKEN_GAP = 8;
export const TOKEN_PADDING = 9;

const TOKEN_BORDER_WIDTH = 1;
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

/**
 * Returns the indexes of `pool` in display order. Each token joins the first row of `rowWidth` that
 * has room for it, so the pool needs fewer rows than plain wrapping gives.
 */
export function packTokens(pool, { rowWidth, characterWidth }) {
  const rows = [];
  pool.forEach((token, poolIndex) => {
    const width = token.length * characterWidth + 2 * (TOKEN_PADDING + TOKEN_BORDER_WIDTH);
    let row = rows.find(({ freeWidth }) => freeWidth >= width);
    if (!row) {
      row = { freeWidth: rowWidth, poolIndexes: [] };
      rows.push(row);
    }
    row.poolIndexes.push(poolIndex);
    row.freeWidth -= width + TOKEN_GAP;
  });
  return rows.flatMap((row) => row.poolIndexes);
}
