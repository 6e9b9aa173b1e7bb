import { CellRow } from './CellRow';
import { diffByIndex, diffByValue } from '../../utils/changes';

// `exitIndex` is that of the element which leaves next, counted from the end if it is negative.
const BEHAVIOR_BY_KIND = {
  set: { diffCells: diffByValue },
  stack: { diffCells: diffByIndex, exitName: 'top', exitIndex: -1 },
  queue: { diffCells: diffByValue, exitName: 'front', exitIndex: 0 },
  heap: { diffCells: diffByValue, exitName: 'top', exitIndex: 0 },
};

/** A set, a stack, a queue, or a heap in priority order, with the next element out labelled. */
export function CollectionValue({ slot, state, previousState, ...rowProps }) {
  const { diffCells, exitName, exitIndex } = BEHAVIOR_BY_KIND[slot.kind];
  const cells = state.value && diffCells(state.value, previousState.value);
  const exitCell = exitName && cells?.filter(({ status }) => status !== 'removed').at(exitIndex);

  return (
    <CellRow
      slot={slot}
      note={slot.kind}
      cells={cells?.map((cell) => (cell === exitCell ? { ...cell, names: [exitName] } : cell))}
      textLists={slot.values}
      captionLineCount={exitName ? 1 : 0}
      {...rowProps}
    />
  );
}
