import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CallStack } from './CallStack';
import { TraceInput } from './TraceInput';
import { ArrayValue } from './values/ArrayValue';
import { CollectionValue } from './values/CollectionValue';
import { GridValue } from './values/GridValue';
import { MapValue } from './values/MapValue';
import { NodeDiagram } from './values/NodeDiagram';
import { ScalarValue } from './values/ScalarValue';
import { AutoScrollView, Card, useKeepInView } from '../../../shared/components';
import { getContentWidth, GUTTER, SPACING } from '../../../shared/styles';
import { findChangedSlot } from '../utils/changes';

const CARD_BORDER_WIDTH = 1;
const HORIZONTAL_INSET = 2 * (GUTTER + CARD_BORDER_WIDTH + SPACING.md);

const COMPONENT_BY_KIND = {
  scalar: ScalarValue,
  array: ArrayValue,
  grid: GridValue,
  map: MapValue,
  object: MapValue,
  set: CollectionValue,
  stack: CollectionValue,
  queue: CollectionValue,
  heap: CollectionValue,
  linkedList: NodeDiagram,
  doublyLinkedList: NodeDiagram,
  tree: NodeDiagram,
  trie: NodeDiagram,
  graph: NodeDiagram,
};

/** The call stack, the input and the variables of `trace` at `step`. */
export function ValuesPanel({ trace, step }) {
  const { width, fontScale } = useWindowDimensions();
  const structures = trace.slots.filter((slot) => slot.kind !== 'scalar');
  const scalars = trace.slots.filter((slot) => slot.kind === 'scalar');
  const scrollTarget = step === trace.steps[0] ? structures[0] : findChangedSlot(trace.slots, step);

  function renderSlot(slot) {
    const index = trace.slots.indexOf(slot);
    return (
      <Slot
        key={index}
        slot={slot}
        state={step.states[index]}
        previousState={step.previousStates[index]}
        width={getContentWidth(width) - HORIZONTAL_INSET}
        fontScale={fontScale}
        isScrollTarget={slot === scrollTarget}
      />
    );
  }

  return (
    <Card style={styles.card}>
      {trace.hasCallStack && <CallStack callStack={step.callStack} />}
      <AutoScrollView contentStyle={styles.content}>
        <View style={styles.structures}>{structures.map(renderSlot)}</View>
        {scalars.length > 0 && <View style={styles.scalars}>{scalars.map(renderSlot)}</View>}
        <TraceInput input={trace.input} />
      </AutoScrollView>
    </Card>
  );
}

const Slot = memo(function Slot({ isScrollTarget, ...valueProps }) {
  const viewRef = useKeepInView(isScrollTarget);
  const Value = COMPONENT_BY_KIND[valueProps.slot.kind];

  return (
    <View ref={viewRef} collapsable={false} style={styles.slot}>
      <Value {...valueProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { maxHeight: '60%', padding: 0, overflow: 'hidden' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  structures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
  scalars: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  slot: { maxWidth: '100%' },
});
