/**
 * Returns `steps` with each hash map and hash set in the order in which its keys appeared. Their
 * own order moves keys as they grow, and that of `Map.of` differs between runs.
 */
export function orderHashCollections(steps) {
  const keysById = new Map();

  function orderKeys(id, keys) {
    const retainedKeys = (keysById.get(id) ?? []).filter((key) => keys.includes(key));
    keysById.set(id, [...new Set([...retainedKeys, ...keys.toSorted()])]);
    return keysById.get(id);
  }

  function orderObject(object, id) {
    if (object.isOrdered !== false) return object;
    if (object.type === 'set') return { ...object, elements: orderKeys(id, object.elements) };
    const valueByKey = new Map(object.entries);
    const keys = orderKeys(id, [...valueByKey.keys()]);
    return { ...object, entries: keys.map((key) => [key, valueByKey.get(key)]) };
  }

  return steps.map((step) => ({ ...step, heap: step.heap.map(orderObject) }));
}
