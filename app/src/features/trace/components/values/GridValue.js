import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Caption } from './Caption';
import { GridRow } from './GridRow';
import { ValueFrame } from './ValueFrame';
import { SPACING } from '../../../../shared/styles';
import { getAxisNames, getGridLayout, GRID_GAP } from '../../utils/gridLayout';

/** A two-dimensional array, with the index variables on the row and column that they point to. */
export function GridValue({ slot, state, previousState, width, fontScale }) {
  const layout = useMemo(() => getGridLayout(slot, width, fontScale), [slot, width, fontScale]);
  const { rowIndexes, columnIndexes, cellWidth, captionWidth, headerHeight, getBoxGap } = layout;
  const { value: rows, markers } = state;
  const description = rows?.map((texts) => texts.join(', ')).join('; ') ?? 'not set';

  function renderRow(row) {
    const rowMarkers = markers.filter(([, markedRow]) => markedRow === row);
    return (
      <GridRow
        key={row}
        layout={layout}
        row={row}
        texts={rows?.[row]}
        previousTexts={previousState.value?.[row]}
        markers={rowMarkers.length > 0 ? rowMarkers : undefined}
      />
    );
  }

  return (
    <ValueFrame name={slot.name} description={description}>
      {/* A grid cannot wrap, so it scrolls at a font scale that makes it wider than the panel. */}
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.grid}>
        <View
          style={[styles.header, { height: headerHeight, paddingLeft: captionWidth + GRID_GAP }]}
        >
          {columnIndexes.map((column) => (
            <View
              key={column}
              style={[styles.column, { width: cellWidth, marginLeft: getBoxGap(column) }]}
            >
              <Caption
                markerText={getAxisNames(markers, 'column', column).join('\n')}
                index={column}
                width={captionWidth}
              />
            </View>
          ))}
        </View>
        {rowIndexes.map(renderRow)}
      </ScrollView>
    </ValueFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'column', gap: GRID_GAP, paddingRight: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: GRID_GAP },
  column: { alignItems: 'center' },
});
