import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Caption } from './Caption';
import { Cell } from './Cell';
import { ValueFrame } from './ValueFrame';
import { SPACING, TYPOGRAPHY } from '../../../../shared/styles';
import { getAxisNames, getGridLayout, GRID_GAP } from '../../utils/gridLayout';

const CELL_RADIUS = 6;

/** A two-dimensional array, with the index variables on the row and column that they point to. */
export function GridValue({ slot, state, previousState, width, fontScale }) {
  const layout = useMemo(() => getGridLayout(slot, width, fontScale), [slot, width, fontScale]);
  const { rowIndexes, columnIndexes, cellWidth, cellHeight, captionWidth, headerHeight } = layout;
  const { value: rows, markers } = state;

  function renderCell(row, column) {
    const text = rows?.[row]?.[column];
    const isMarked = markers.some(
      (marker) => marker[1] === row && (marker[2] ?? column) === column,
    );
    return (
      <Cell
        key={column}
        text={text}
        status={getStatus(text, previousState.value?.[row]?.[column], isMarked)}
        width={cellWidth}
        minHeight={cellHeight}
        marginLeft={layout.getBoxGap(column)}
        borderRadius={CELL_RADIUS}
        font={TYPOGRAPHY.codeSmall}
      />
    );
  }

  return (
    <ValueFrame
      name={slot.name}
      description={rows?.map((row) => row.join(', ')).join('; ') ?? 'not set'}
    >
      {/* A grid cannot wrap, so it scrolls at a font scale that makes it wider than the panel. */}
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.grid}>
        <View style={[styles.row, { height: headerHeight, paddingLeft: captionWidth + GRID_GAP }]}>
          {columnIndexes.map((column) => (
            <View
              key={column}
              style={[
                styles.columnHeader,
                { width: cellWidth, marginLeft: layout.getBoxGap(column) },
              ]}
            >
              <Caption
                names={getAxisNames(markers, 'column', column)}
                index={column}
                style={{ width: captionWidth }}
              />
            </View>
          ))}
        </View>
        {rowIndexes.map((row) => (
          <View key={row} style={[styles.row, { marginTop: layout.getBoxGap(row) }]}>
            <Caption
              names={getAxisNames(markers, 'row', row)}
              index={row}
              style={[styles.rowHeader, { width: captionWidth }]}
            />
            {columnIndexes.map((column) => renderCell(row, column))}
          </View>
        ))}
      </ScrollView>
    </ValueFrame>
  );
}

function getStatus(text, previousText, isMarked) {
  if (text === undefined) return isMarked ? 'current' : 'empty';
  if (text !== previousText) return 'changed';
  return isMarked ? 'current' : 'unchanged';
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'column', gap: GRID_GAP, paddingRight: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: GRID_GAP },
  columnHeader: { alignItems: 'center', alignSelf: 'flex-end' },
  // Two names on one row may overhang it, but must not make it taller.
  rowHeader: { marginVertical: -GRID_GAP, paddingRight: GRID_GAP, textAlign: 'right' },
});
