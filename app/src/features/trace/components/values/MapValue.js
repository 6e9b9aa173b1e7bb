import { useMemo } from 'react';

import { CellRow } from './CellRow';
import { diffByValue } from '../../utils/changes';

const SEPARATOR_BY_KIND = { map: ' → ', object: ' = ' };

function formatEntries(slot, entries) {
  return entries?.map((entry) => entry.join(SEPARATOR_BY_KIND[slot.kind]));
}

/** The entries of a map, or the fields of an object. */
export function MapValue({ slot, state, previousState, ...rowProps }) {
  const textLists = useMemo(() => slot.values.map((value) => formatEntries(slot, value)), [slot]);
  const texts = formatEntries(slot, state.value);

  return (
    <CellRow
      slot={slot}
      note={slot.kind}
      cells={texts && diffByValue(texts, formatEntries(slot, previousState.value))}
      textLists={textLists}
      captionLineCount={0}
      {...rowProps}
    />
  );
}
