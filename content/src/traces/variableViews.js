import { formatElement, formatHeapValue, getChildValues, isReference } from './heapValues.js';
import { getIndexMarkers } from './markers.js';

const QUEUE_SIGNATURE = /(Queue|Deque);$/;

/** Returns the characters of a string `value`, or the elements of a sequence, as text. */
function getCells(value, step) {
  if (value === null) return [];
  if (!isReference(value)) return [...formatElement(value, step)];
  return step.heap[value].elements.map((element) => formatElement(element, step));
}

function getKind({ name, signature, value }, step, { code, indexes, nestedIds }) {
  const isInCode = (pattern) => new RegExp(pattern).test(code);
  if (indexes[name]) return indexes[name].some(Array.isArray) ? 'grid' : 'array';
  if (!isReference(value)) {
    return isInCode(`\\b${name}\\.charAt|: ${name}\\.toCharArray`) ? 'array' : 'scalar';
  }
  // An array inside another collection is a tuple, such as an interval or an edge.
  if (signature.startsWith('[') && nestedIds.has(value)) return 'scalar';

  const { type } = step.heap[value];
  if (type !== 'list') return type;
  if (!QUEUE_SIGNATURE.test(signature)) return 'array';
  return isInCode(`\\b${name}\\.push\\(`) ? 'stack' : 'queue';
}

function getContent(kind, { signature, value }, step) {
  if (kind === 'scalar') return formatHeapValue(value, step);
  if (kind === 'grid') return step.heap[value].elements.map((row) => getCells(row, step));
  if (kind === 'map' || kind === 'object') {
    const pairs = step.heap[value].entries ?? Object.entries(step.heap[value].fields);
    return pairs.map((pair) => pair.map((child) => formatElement(child, step)));
  }
  const cells = getCells(value, step);
  if (signature === '[Z') return cells.map((text) => text[0].toUpperCase());
  // A deque iterates from its top, and a stack is drawn from its bottom.
  return kind === 'stack' ? cells.reverse() : cells;
}

function getTraits({ name, value }, step, { code }) {
  const children = isReference(value) ? getChildValues(step.heap[value]) : [];
  return {
    ...(children.some((child) => step.nodes.has(child)) && { holdsNodes: true }),
    ...(new RegExp(`\\b${name}\\[\\w+ - 'a'\\]`).test(code) && { isIndexedByLetter: true }),
  };
}

/** Returns the caller's name for the object in `variable`, if that is a parameter. */
function findCallerName({ name, value }, { call, scope }) {
  if (!isReference(value) || !call.parameters.some((other) => other.name === name)) return name;
  return [...scope.values()].find((other) => other.value === value).name;
}

function createView(variable, step, context) {
  const { name } = variable;
  const callerName = findCallerName(variable, step);
  if (callerName !== name) return { kind: 'scalar', name, value: callerName, markers: [] };

  const kind = getKind(variable, step, context);
  const isIndexed = kind === 'array' || kind === 'grid';
  return {
    kind,
    name,
    traits: getTraits(variable, step, context),
    value: getContent(kind, variable, step),
    markers: isIndexed ? getIndexMarkers(name, context.indexes[name] ?? [], step) : [],
  };
}

/**
 * Returns a `{ kind, name, traits, value, markers }` for each variable of `step` that is not a node
 * pointer. `context` holds the `code`, its declared `indexes`, `nestedIds` and `nodeSignatures`.
 */
export function createVariableViews(step, context) {
  return [...step.scope.values()]
    .filter(({ signature, value }) => value !== null && !context.nodeSignatures.has(signature))
    .map((variable) => createView(variable, step, context));
}
