import { isReference } from '../heapValues.js';

function getShape({ fields = {} }, heap) {
  if ('left' in fields && 'right' in fields) return 'tree';
  if ('neighbors' in fields) return 'graph';
  if (!('next' in fields)) return undefined;
  if ('prev' in fields) return 'doublyLinkedList';
  return isReference(fields.next) && heap[fields.next].type !== 'object' ? 'trie' : 'linkedList';
}

/** Returns the `[key, nodeId]` pairs of a node's `fields`. A key is a field name, index or map key. */
function getLinks(fields, heap) {
  return Object.entries(fields)
    .filter(([, value]) => isReference(value))
    .flatMap(([name, id]) => {
      const { entries, elements } = heap[id];
      return elements ? [...elements.entries()] : (entries ?? [[name, id]]);
    })
    .filter(([, value]) => isReference(value) && getShape(heap[value], heap));
}

function getLabel(node, nodes) {
  if (node.shape === 'trie') {
    const [key = ''] = nodes.flatMap(({ links }) => links).find(([, id]) => id === node.id) ?? [];
    return String(key).replaceAll("'", '');
  }
  // The values of a graph are distinct, so a repeated one is a copy.
  const isCopy =
    node.shape === 'graph' && nodes.find(({ valueText }) => valueText === node.valueText) !== node;
  return isCopy ? `${node.valueText}'` : node.valueText;
}

/**
 * Returns the list, tree, trie and graph nodes in `heap`, recognized by their field names, as a Map
 * from id to `{ id, shape, signature, label, links, isTerminal }`.
 */
export function findNodes(heap) {
  const nodes = heap.flatMap((object, id) => {
    const shape = getShape(object, heap);
    if (!shape) return [];
    const literals = Object.values(object.fields).filter((value) => typeof value === 'string');
    const isTerminal = shape === 'trie' && literals.includes('true');
    const links = getLinks(object.fields, heap);
    return {
      id,
      shape,
      signature: object.signature,
      valueText: literals.join(':'),
      links,
      isTerminal,
    };
  });
  return new Map(nodes.map((node) => [node.id, { ...node, label: getLabel(node, nodes) }]));
}

/** Returns the id that the link `key` of `node` points to, or undefined. */
export function getLinkTarget(node, key) {
  return node.links.find(([linkKey]) => linkKey === key)?.[1];
}

/** Returns the ids of `nodes`, a Map by id, to which no link points. */
export function findRootIds(nodes) {
  const targetIds = [...nodes.values()].flatMap(({ links }) => links.map(([, id]) => id));
  return [...nodes.keys()].filter((id) => !targetIds.includes(id));
}
