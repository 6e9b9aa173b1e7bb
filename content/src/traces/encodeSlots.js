import { isDeepStrictEqual } from 'node:util';

/** Returns the index of `value` in `table`, to which it is appended if it is new. */
export function internValue(table, value) {
  const index = table.findIndex((entry) => isDeepStrictEqual(entry, value));
  return index === -1 ? table.push(value) - 1 : index;
}

/** Slots are in order of appearance, except that the variable `resultName`, which grows, is last. */
function createSlots(views, resultName) {
  const slotByKey = new Map();
  for (const { kind, name, traits } of views) {
    const key = `${kind} ${name}`;
    slotByKey.set(key, {
      kind,
      name,
      values: [],
      markerSets: [[]],
      ...slotByKey.get(key),
      ...traits,
    });
  }
  const getRank = (slot) => (slot.name === resultName ? 1 : 0);
  return [...slotByKey.values()].sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Encodes `viewsByStep` as `slots`, one per variable with its distinct `values` and `markerSets`,
 * and the changes of each step: `[slotIndex, valueIndex, markerSetIndex]`. A change omits a
 * `markerSetIndex` of 0, and is `[slotIndex]` alone when the variable leaves the scope.
 */
export function encodeSlots(viewsByStep, resultName) {
  const slots = createSlots(viewsByStep.flat(), resultName);
  let previousStates = slots.map((_, slotIndex) => [slotIndex]);

  function encodeView({ kind, name, value, markers }) {
    const slot = slots.find((other) => other.kind === kind && other.name === name);
    const state = [slots.indexOf(slot), internValue(slot.values, value)];
    return markers.length > 0 ? [...state, internValue(slot.markerSets, markers)] : state;
  }

  const changesByStep = viewsByStep.map((views) => {
    const stateBySlot = new Map(views.map(encodeView).map((state) => [state[0], state]));
    const states = slots.map((_, slotIndex) => stateBySlot.get(slotIndex) ?? [slotIndex]);
    const changes = states.filter(
      (state, index) => !isDeepStrictEqual(state, previousStates[index]),
    );
    previousStates = states;
    return changes;
  });
  return { slots, changesByStep };
}
