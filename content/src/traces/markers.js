const INDEX_EXPRESSION = /^(\w+)([+-]\d+)?$/;

/** Returns the marker text of an entry of `trace.indexes`: "i", "i-1" or "row,col". */
export function getMarkerName(index) {
  return String(index).replaceAll(' ', '');
}

function evaluateIndex(expression, scope) {
  const [, name, offset = 0] = expression.match(INDEX_EXPRESSION) ?? [];
  return Number(scope.get(name)?.value) + Number(offset);
}

/**
 * Returns the markers of the variable `collectionName` at `step`, each `[name, ...position]`: the
 * declared `indexes` that are in scope, and the element of each for-each loop over it.
 */
export function getIndexMarkers(collectionName, indexes, step) {
  const indexMarkers = indexes
    .map(getMarkerName)
    .map((name) => [name, ...name.split(',').map((part) => evaluateIndex(part, step.scope))])
    .filter(([, ...position]) => position.every(Number.isInteger));
  const loopMarkers = step.loops
    .filter((loop) => loop.collectionName === collectionName)
    .map((loop) => [loop.elementName, loop.index]);
  // A recursive method runs one loop per call, and only the innermost is in scope.
  return [...indexMarkers, ...new Map(loopMarkers)];
}
