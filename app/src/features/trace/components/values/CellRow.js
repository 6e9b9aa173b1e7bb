import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from './Caption';
import { Cell } from './Cell';
import { ValueFrame } from './ValueFrame';
import { RADIUS } from '../../../../shared/styles';
import { describeMarkedValue } from '../../utils/markers';
import { CELL_GAP, getCellWidths, MARKER_FONT } from '../../utils/metrics';

const CELL_HEIGHT = 34;
const CAPTION_GAP = 2;
const CAPTION_WIDTH = 72;
const EMPTY_CELL = { text: '', status: 'empty' };

/**
 * The `cells` of `slot`, each `{ text, status, names, index }`, or undefined outside its scope. It
 * reserves space for all of `textLists` and for `captionLineCount` lines, so no step resizes it.
 */
export function CellRow({ slot, note, cells, textLists, captionLineCount, width, fontScale }) {
  const cellWidths = useMemo(
    () => getCellWidths(textLists, width / fontScale).map((cellWidth) => cellWidth * fontScale),
    [textLists, width, fontScale],
  );
  const captionHeight = captionLineCount * MARKER_FONT.lineHeight;
  const minHeight = (CELL_HEIGHT + captionHeight) * fontScale + CAPTION_GAP;
  const visibleCells = cells?.length > 0 ? cells : [EMPTY_CELL];

  return (
    <ValueFrame name={slot.name} note={note} description={describeCells(cells)}>
      <View style={styles.row}>
        {cellWidths.map((cellWidth, position) => {
          const { names = [], ...cell } = visibleCells[position] ?? {};
          return (
            <CellColumn
              key={position}
              {...cell}
              markerText={names.join('\n')}
              width={cellWidth}
              minHeight={minHeight}
              borderRadius={slot.holdsNodes ? RADIUS.pill : RADIUS.cell}
              fontScale={fontScale}
            />
          );
        })}
      </View>
    </ValueFrame>
  );
}

/** Without a `status`, the column is an empty box of the same size. */
const CellColumn = memo(function CellColumn({ markerText, index, minHeight, fontScale, ...cell }) {
  const hasCaption = markerText !== '' || index !== undefined;

  return (
    <View style={[styles.column, { width: cell.width, minHeight }]}>
      {cell.status && <Cell {...cell} minHeight={CELL_HEIGHT * fontScale} />}
      {hasCaption && (
        <Caption markerText={markerText} index={index} width={CAPTION_WIDTH * fontScale} />
      )}
    </View>
  );
});

function describeCells(cells) {
  if (!cells) return 'not set';
  const descriptions = cells
    .filter(({ status }) => status !== 'removed')
    .map(({ text, names = [] }) => describeMarkedValue(text, names));
  return descriptions.join(', ') || 'empty';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CELL_GAP, rowGap: CAPTION_GAP },
  column: { alignItems: 'center', gap: CAPTION_GAP },
});
