import { formatHeapValue, isReference } from './heapValues.js';

function getArguments(step) {
  return step.call.parameters
    .filter(({ value }) => !isReference(value) || step.nodes.has(value))
    .map(({ name, value }) => [name, formatHeapValue(value, step)]);
}

/** An argument that every call of a helper method receives does not tell the calls apart. */
function isConstantArgument([name, text], methodName, entrySteps) {
  const texts = entrySteps
    .filter(({ call }) => call.caller && call.methodName === methodName)
    .map((step) => Object.fromEntries(getArguments(step))[name]);
  return texts.length > 1 && texts.every((other) => other === text);
}

/**
 * Returns the `calls` of `steps`, each `[methodName, argumentsByName, callerIndex]`, and the index
 * of each step's call. Only scalar and node arguments are listed; `callerIndex` is -1 for none.
 */
export function createCallTable(steps) {
  const entrySteps = steps.filter(({ kind }) => kind === 'start' || kind === 'call');
  const getCallIndex = (call) => entrySteps.findIndex((step) => step.call === call);

  const calls = entrySteps.map((step) => {
    const { methodName, caller } = step.call;
    const entries = getArguments(step).filter(
      (argument) => !isConstantArgument(argument, methodName, entrySteps),
    );
    return [methodName, Object.fromEntries(entries), getCallIndex(caller)];
  });
  return { calls, callIndexes: steps.map((step) => getCallIndex(step.call)) };
}
