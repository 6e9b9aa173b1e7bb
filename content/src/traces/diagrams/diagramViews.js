import { findReachableIds } from '../heapValues.js';
import { layOutGraph } from './graphLayout.js';
import { layOutDoublyLinkedList, layOutLinkedList } from './listLayouts.js';
import { layOutTree, layOutTrie } from './treeLayouts.js';

// A layout takes the visible nodes of each step, and returns their positions in columns and rows.
const LAYOUT_BY_SHAPE = {
  linkedList: layOutLinkedList,
  doublyLinkedList: layOutDoublyLinkedList,
  tree: layOutTree,
  trie: layOutTrie,
  graph: layOutGraph,
};

function getOutermostCall(call) {
  return call.caller ? getOutermostCall(call.caller) : call;
}

/** The input stays visible after the last variable has moved past it. */
function getVisibleNodes({ call, frames, scope, returnValue, heap, nodes }, shape) {
  const variables = [
    ...getOutermostCall(call).parameters,
    ...frames.flatMap((frame) => frame.variables),
    ...scope.values(),
  ];
  const ids = findReachableIds([...variables.map(({ value }) => value), returnValue], heap);
  return new Map([...nodes].filter(([id, node]) => ids.has(id) && node.shape === shape));
}

/** Returns `[name, nodeId]` per pointer. The name is null in a suspended recursive call. */
function getPointers({ scope, frames }, signature) {
  const isPointer = (variable) => variable.signature === signature;
  const suspendedPointers = frames
    .slice(0, -1)
    .filter((frame) => frame.methodName === frames.at(-1).methodName)
    .flatMap((frame) => frame.variables.filter(isPointer))
    .filter(({ name, value }) => value !== null && value !== scope.get(name)?.value);
  return [
    ...[...scope.values()].filter(isPointer).map(({ name, value }) => [name, value]),
    ...suspendedPointers.map(({ value }) => [null, value]),
  ];
}

function findConstantNames(pointers) {
  const names = new Set(pointers.map(([name]) => name).filter(Boolean));
  return [...names].filter(
    (name) => new Set(pointers.filter(([other]) => other === name).map(([, id]) => id)).size === 1,
  );
}

function encodeNodes(nodes, positions) {
  return {
    nodes: [...nodes.values()].map(({ id, label, isTerminal }) => {
      const { x, y, markerSide } = positions.get(id);
      return [id, label, x, y, markerSide, ...(isTerminal ? [true] : [])];
    }),
    edges: [...nodes.values()].flatMap(({ id, links }) =>
      links.map(([key, targetId]) => [id, targetId, ...(key === 'prev' ? [true] : [])]),
    ),
  };
}

/** Returns, for each of `steps`, the view of its nodes of the class `signature`, which form `shape`. */
export function createDiagramViews(steps, { shape, signature }) {
  const snapshots = steps.map((step) => getVisibleNodes(step, shape));
  const positionsByStep = LAYOUT_BY_SHAPE[shape](snapshots);
  const pointersByStep = steps.map((step) => getPointers(step, signature));
  const traits = {
    constantPointers: findConstantNames(pointersByStep.flat().filter(([, id]) => id !== null)),
  };

  return snapshots.map((nodes, stepIndex) => ({
    kind: shape,
    name: signature.match(/(\w+);$/)[1],
    traits,
    value: encodeNodes(nodes, positionsByStep[stepIndex]),
    markers: pointersByStep[stepIndex],
  }));
}
