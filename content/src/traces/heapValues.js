// A recorded value is null, the Java literal of a string or primitive, or an index into the heap.

const LIMIT_NAMES = new Map([
  ['2147483647', 'MAX'],
  ['-2147483648', 'MIN'],
  ['9223372036854775807', 'MAX'],
  ['-9223372036854775808', 'MIN'],
]);

export function isReference(value) {
  return typeof value === 'number';
}

function isQuoted(value) {
  return /^["']/.test(value);
}

/** Returns the values that the heap `object` holds. */
export function getChildValues(object) {
  return object.elements ?? object.entries?.flat() ?? Object.values(object.fields);
}

/** Returns the ids of the objects in `heap` that are reachable from `rootValues`. */
export function findReachableIds(rootValues, heap) {
  const ids = new Set(rootValues.filter(isReference));
  for (const id of ids) {
    for (const value of getChildValues(heap[id]).filter(isReference)) ids.add(value);
  }
  return ids;
}

/** Returns `value` as compact text. A node of the step's diagram is written as its label. */
export function formatHeapValue(value, step, ancestorIds = []) {
  if (!isReference(value)) return LIMIT_NAMES.get(value) ?? String(value);
  if (step.nodes.has(value)) return step.nodes.get(value).label;
  if (ancestorIds.includes(value)) return '...';

  const { elements, entries, fields } = step.heap[value];
  const formatChild = (child) => formatElement(child, step, [...ancestorIds, value]);
  if (elements) return `[${elements.map(formatChild).join(elements.some(isQuoted) ? ', ' : ',')}]`;
  const pairs = (entries ?? Object.entries(fields)).map((pair) => pair.map(formatChild).join('='));
  return `{${pairs.join(', ')}}`;
}

/** Like `formatHeapValue`, but leaves a string or character unquoted, as Java prints an element. */
export function formatElement(value, step, ancestorIds) {
  return isQuoted(value) ? value.slice(1, -1) : formatHeapValue(value, step, ancestorIds);
}
