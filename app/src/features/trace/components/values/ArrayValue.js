import { useMemo } from 'react';

import { CellRow } from './CellRow';
import { diffByIndex } from '../../utils/changes';
import { getMarkerNames, getMaxMarkerCount } from '../../utils/markers';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** An array, a list or a string, with each index variable under the cell that it points to. */
export function ArrayValue({ slot, state, previousState, ...rowProps }) {
  const captionLineCount = useMemo(() => {
    const indexes = new Set(slot.markerSets.flat().map(([, index]) => index));
    return Math.max(1, getMaxMarkerCount(slot.markerSets, [...indexes]));
  }, [slot]);

  function markCell({ text, status }, index) {
    const names = getMarkerNames(state.markers, index);
    return {
      text,
      status: status === 'unchanged' && names.length > 0 ? 'current' : status,
      names,
      index: slot.isIndexedByLetter ? LETTERS[index] : index,
    };
  }

  return (
    <CellRow
      slot={slot}
      cells={state.value && diffByIndex(state.value, previousState.value).map(markCell)}
      textLists={slot.values}
      captionLineCount={captionLineCount}
      {...rowProps}
    />
  );
}
