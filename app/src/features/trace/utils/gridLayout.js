import { getMaxTextWidth, MARKER_FONT } from './metrics';
import { SPACING, TYPOGRAPHY } from '../../../shared/styles';

export const GRID_GAP = 2;

const AXIS_INDEXES = { row: 0, column: 1 };
const MAX_CELL_WIDTH = 38;
const CELL_INSET = 8;
const CELL_HEIGHT = 30;
const COMPACT_CELL_HEIGHT = 21;
const MAX_REGULAR_ROW_COUNT = 5;
const SUDOKU_SIZE = 9;
const SUDOKU_BOX_STARTS = [3, 6];

const createIndexes = (lists) => [...Array(Math.max(...lists.map((list) => list.length))).keys()];

/** Returns the variables of `markers`, each `["row,col", row, column]`, at `index` of `axis`. */
export function getAxisNames(markers, axis, index) {
  const axisIndex = AXIS_INDEXES[axis];
  return markers
    .filter(([, ...position]) => position[axisIndex] === index)
    .map(([name]) => name.split(',')[axisIndex]);
}

/** Returns the indexes and the sizes that fit every value of the grid `slot` into `width`. */
export function getGridLayout({ values, markerSets }, width, fontScale) {
  const rowIndexes = createIndexes(values);
  const columnIndexes = createIndexes(values.flat());
  const markerNames = [...new Set(markerSets.flat().map(([name]) => name))];
  const variableNames = markerNames.flatMap((name) => name.split(','));
  const pairCount = markerNames.filter((name) => name.includes(',')).length;

  const captionWidth = (getMaxTextWidth(variableNames, MARKER_FONT) + SPACING.xs) * fontScale;
  const sharedWidth =
    Math.floor((width - captionWidth - SPACING.lg) / columnIndexes.length) - GRID_GAP;
  const textWidth = getMaxTextWidth([...new Set(values.flat(2))], TYPOGRAPHY.codeSmall);
  const cellHeight = rowIndexes.length > MAX_REGULAR_ROW_COUNT ? COMPACT_CELL_HEIGHT : CELL_HEIGHT;
  const isSudoku = rowIndexes.length === SUDOKU_SIZE && columnIndexes.length === SUDOKU_SIZE;
  return {
    getBoxGap: (index) => (isSudoku && SUDOKU_BOX_STARTS.includes(index) ? SPACING.xs : 0),
    rowIndexes,
    columnIndexes,
    captionWidth,
    headerHeight: pairCount * MARKER_FONT.lineHeight * fontScale,
    cellWidth: Math.max(
      (textWidth + CELL_INSET) * fontScale,
      Math.min(MAX_CELL_WIDTH * fontScale, sharedWidth),
    ),
    cellHeight: cellHeight * fontScale,
  };
}
