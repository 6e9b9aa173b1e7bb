const createCell = (text, status) => ({ text, status });

/**
 * Compares `texts` with `previousTexts` index by index. Returns `{ text, status }` cells, where
 * `status` is "unchanged", "changed" or, for those dropped from the end, "removed".
 */
export function diffByIndex(texts, previousTexts = []) {
  const cells = texts.map((text, index) =>
    createCell(text, text === previousTexts[index] ? 'unchanged' : 'changed'),
  );
  if (cells.some(({ status }) => status === 'changed')) return cells;
  return [
    ...cells,
    ...previousTexts.slice(texts.length).map((text) => createCell(text, 'removed')),
  ];
}

/** Gives `status` to each of `texts` that has no counterpart in `otherTexts`. */
function markUnmatched(texts, otherTexts, status) {
  const remainingTexts = [...otherTexts];
  return texts.map((text) => {
    const index = remainingTexts.indexOf(text);
    if (index === -1) return createCell(text, status);
    remainingTexts.splice(index, 1);
    return createCell(text, 'unchanged');
  });
}

/** Like `diffByIndex`, but an element that only moved is unchanged. Removals favor the front. */
export function diffByValue(texts, previousTexts = []) {
  if (texts.length >= previousTexts.length) return markUnmatched(texts, previousTexts, 'changed');

  const cells = markUnmatched([...previousTexts].reverse(), texts, 'removed').reverse();
  const retainedTexts = cells.filter(({ status }) => status !== 'removed').map(({ text }) => text);
  const isOnlyRemoval = texts.every((text, index) => text === retainedTexts[index]);
  return isOnlyRemoval ? cells : markUnmatched(texts, previousTexts, 'changed');
}

/** Returns the slot of `step` to keep in view: a changed structure, a moved marker, or a scalar. */
export function findChangedSlot(slots, { states, previousStates }) {
  const filterChanged = (key) =>
    slots.filter(
      (_, index) =>
        states[index].value !== undefined && states[index][key] !== previousStates[index][key],
    );
  const changedSlots = filterChanged('value');
  const changedStructure = changedSlots.find((slot) => slot.kind !== 'scalar');
  return changedStructure ?? filterChanged('markers')[0] ?? changedSlots[0];
}

/** Returns the status of the cell at `column` of a grid row that holds `texts` and `markers`. */
export function getGridCellStatus(column, { texts, previousTexts, markers }) {
  if (texts[column] !== undefined && texts[column] !== previousTexts[column]) return 'changed';
  // The marker of a for-each loop has no column, and marks the whole row.
  if (markers.some(([, , markedColumn = column]) => markedColumn === column)) return 'current';
  return texts[column] === undefined ? 'empty' : 'unchanged';
}
