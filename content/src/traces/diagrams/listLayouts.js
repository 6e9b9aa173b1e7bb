import { findRootIds, getLinkTarget } from './findNodes.js';

function followChain(firstId, nodes) {
  const ids = [];
  let id = firstId;
  while (id !== undefined && !ids.includes(id)) {
    ids.push(id);
    id = getLinkTarget(nodes.get(id), 'next');
  }
  return ids;
}

/** Returns a row of ids for each input list, and one for the nodes that the run creates. */
function getRows(snapshots) {
  const [inputNodes] = snapshots;
  const rows = [];
  for (const firstId of [...findRootIds(inputNodes), ...inputNodes.keys()]) {
    rows.push(followChain(firstId, inputNodes).filter((id) => !rows.flat().includes(id)));
  }
  const allIds = new Set(snapshots.flatMap((nodes) => [...nodes.keys()]));
  const createdIds = [...allIds].filter((id) => !inputNodes.has(id));
  // A single created node is a dummy head, which belongs in front of the first list.
  if (createdIds.length === 1 && rows.length > 0) rows[0].unshift(...createdIds);
  else rows.push(createdIds);
  return rows.filter((row) => row.length > 0);
}

/** Lays out singly linked lists. Nodes never move, so that a changed link is a changed arrow. */
export function layOutLinkedList(snapshots) {
  const rows = getRows(snapshots);
  const getRowIndex = (id) => rows.findIndex((row) => row.includes(id));
  const hasLinkBetweenRows = snapshots
    .flatMap((nodes) => [...nodes.values()])
    .some((node) => node.links.some(([, id]) => getRowIndex(id) !== getRowIndex(node.id)));

  const positions = new Map();
  rows.forEach((row, y) => {
    const indent = hasLinkBetweenRows ? Math.max(0, rows[0].length - row.length - 0.5) : 0;
    const markerSide = hasLinkBetweenRows && y === 0 ? 'top' : 'bottom';
    row.forEach((id, column) => positions.set(id, { x: indent + column, y, markerSide }));
  });
  return snapshots.map(() => positions);
}

/**
 * Lays out a doubly linked list in its current order, from its oldest node, because the order is
 * what such a list stores. A node outside the list is drawn in a second row.
 */
export function layOutDoublyLinkedList(snapshots) {
  const chains = snapshots.map((nodes) => followChain([...nodes.keys()][0], nodes));
  const columnCount = Math.max(...chains.map((chain) => chain.length));
  let positions = new Map();

  return snapshots.map((nodes, stepIndex) => {
    const chain = chains[stepIndex];
    const previousPositions = positions;
    // Aligned to the right, so that an insertion after the first node moves no other node.
    const gap = columnCount - chain.length;
    positions = new Map(
      chain.map((id, index) => [id, { x: index === 0 ? 0 : gap + index, y: 0, markerSide: 'top' }]),
    );
    const occupiedColumns = new Set();
    for (const id of [...nodes.keys()].filter((nodeId) => !chain.includes(nodeId))) {
      let x = previousPositions.get(id)?.x ?? Math.max(1, gap);
      while (occupiedColumns.has(x)) x += 1;
      occupiedColumns.add(x);
      positions.set(id, { x, y: 1, markerSide: 'bottom' });
    }
    return positions;
  });
}
