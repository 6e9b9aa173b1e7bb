function decodeCallStacks(calls) {
  const callStacks = [];
  for (const [methodName, argumentsByName, callerIndex] of calls) {
    callStacks.push([{ methodName, argumentsByName }, ...(callStacks[callerIndex] ?? [])]);
  }
  return callStacks;
}

function applyChanges(states, changes, slots) {
  const nextStates = [...states];
  for (const [slotIndex, valueIndex, markerSetIndex = 0] of changes) {
    const { values, markerSets } = slots[slotIndex];
    nextStates[slotIndex] = { value: values[valueIndex], markers: markerSets[markerSetIndex] };
  }
  return nextStates;
}

/**
 * Expands the deltas of a bundled trace. Each step has its `callStack`, innermost first, and one
 * `{ value, markers }` per slot in `states`; `value` is undefined outside the variable's scope.
 * `previousStates` are those from before the step's line, so they skip the calls that it made.
 */
export function decodeTrace({ input, output, slots, calls, actions, steps }) {
  const callStacks = decodeCallStacks(calls);
  const lastStatesByCall = [];
  let states = slots.map((slot) => ({ value: undefined, markers: slot.markerSets[0] }));

  const decodedSteps = steps.map(([actionIndex, callIndex, ...changes], stepIndex) => {
    const [kind, firstLine, lastLine, result] = actions[actionIndex];
    const previousStates = lastStatesByCall[callIndex] ?? states;
    states = applyChanges(states, changes, slots);
    lastStatesByCall[callIndex] = states;
    return {
      kind,
      firstLine,
      lastLine,
      result,
      callStack: callStacks[callIndex],
      states,
      previousStates: stepIndex === 0 ? states : previousStates,
    };
  });
  return { input, output, slots, steps: decodedSteps, hasCallStack: calls.length > 1 };
}
