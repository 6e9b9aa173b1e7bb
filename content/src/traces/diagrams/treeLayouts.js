import { findRootIds, getLinkTarget } from './findNodes.js';

/** Gives each node of a binary tree its own column, in inorder. */
function positionBinaryTree(rootId, nodes) {
  const positions = [];
  function visitNode(id, y) {
    if (id === undefined) return;
    visitNode(getLinkTarget(nodes.get(id), 'left'), y + 1);
    positions.push({ id, x: positions.length, y });
    visitNode(getLinkTarget(nodes.get(id), 'right'), y + 1);
  }
  visitNode(rootId, 0);
  return positions;
}

/** Gives each leaf of a trie two columns, and centers a parent over its children. */
function positionTrie(rootId, nodes) {
  const positions = [];
  let leafCount = 0;
  function visitNode(id, y) {
    const columns = nodes.get(id).links.map(([, childId]) => visitNode(childId, y + 1));
    const x = columns.length > 0 ? (columns[0] + columns.at(-1)) / 2 : 2 * leafCount++;
    positions.push({ id, x, y });
    return x;
  }
  visitNode(rootId, 0);
  return positions;
}

/**
 * Positions each node by its last links, so that a growing tree fills in without moving. Trees
 * that are visible in the same step occupy adjacent columns.
 */
function layOutForest(snapshots, positionTree) {
  const finalNodes = new Map(snapshots.flatMap((nodes) => [...nodes]));
  const positions = new Map();
  for (const rootId of findRootIds(finalNodes)) {
    const treePositions = positionTree(rootId, finalNodes);
    const occupiedColumns = snapshots
      .filter((nodes) => treePositions.some(({ id }) => nodes.has(id)))
      .flatMap((nodes) => [...nodes.keys()].map((id) => positions.get(id)?.x ?? -1));
    const firstColumn = Math.max(...occupiedColumns) + 1;
    for (const { id, x, y } of treePositions) {
      positions.set(id, { x: firstColumn + x, y, markerSide: 'right' });
    }
  }
  return snapshots.map(() => positions);
}

export function layOutTree(snapshots) {
  return layOutForest(snapshots, positionBinaryTree);
}

export function layOutTrie(snapshots) {
  return layOutForest(snapshots, positionTrie);
}
