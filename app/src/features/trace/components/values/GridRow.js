import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from './Caption';
import { Cell } from './Cell';
import { TYPOGRAPHY } from '../../../../shared/styles';
import { getGridCellStatus } from '../../utils/changes';
import { getAxisNames, GRID_GAP } from '../../utils/gridLayout';

const CELL_RADIUS = 6;

/** The `texts` of the grid row at index `row`. `markers` are those on this row, if it has any. */
export const GridRow = memo(function GridRow({
  layout,
  row,
  texts = [],
  previousTexts = [],
  markers = [],
}) {
  return (
    <View style={[styles.row, { marginTop: layout.getBoxGap(row) }]}>
      <Caption
        markerText={getAxisNames(markers, 'row', row).join('\n')}
        index={row}
        width={layout.captionWidth}
        style={styles.header}
      />
      {layout.columnIndexes.map((column) => (
        <Cell
          key={column}
          text={texts[column]}
          status={getGridCellStatus(column, { texts, previousTexts, markers })}
          width={layout.cellWidth}
          minHeight={layout.cellHeight}
          marginLeft={layout.getBoxGap(column)}
          borderRadius={CELL_RADIUS}
          font={TYPOGRAPHY.codeSmall}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GRID_GAP },
  // Two names on one row may overhang it, but must not make it taller.
  header: { marginVertical: -GRID_GAP, paddingRight: GRID_GAP, textAlign: 'right' },
});
