import { decodeDiagram } from './diagramLayout';
import { describeMarkedValue, getMarkerNames } from './markers';

const getOutgoingEdges = ({ edges }, id) => edges.filter((edge) => edge.source.id === id);

function hasNodeChanged(node, diagram, previousDiagram) {
  const previousNode = previousDiagram.nodes.find(({ id }) => id === node.id);
  const [links, previousLinks] = [diagram, previousDiagram].map((version) =>
    String(getOutgoingEdges(version, node.id).map((edge) => edge.key)),
  );
  return (
    node.label !== previousNode?.label ||
    node.isTerminal !== previousNode.isTerminal ||
    links !== previousLinks
  );
}

function getPointerStatus(node, markers, constantPointers) {
  const names = markers.filter(([, id]) => id === node.id).map(([name]) => name);
  if (names.some((name) => name && !constantPointers.includes(name))) return 'current';
  return names.includes(null) ? 'waiting' : 'unchanged';
}

/**
 * Returns the diagram of `state`, compared with `previousState`. An edge gains `isNew`. A node gains
 * its `pointers` and a `status`: "changed", "current", "waiting" (for a recursive call to return)
 * or "unchanged".
 */
export function getDiagramState(slot, state, previousState) {
  const diagram = decodeDiagram(state.value);
  const previousDiagram = decodeDiagram(previousState.value);

  const nodes = diagram.nodes.map((node) => {
    const previousNames = getMarkerNames(previousState.markers, node.id);
    const pointers = getMarkerNames(state.markers, node.id).map((name) => ({
      name,
      hasMoved: !previousNames.includes(name),
    }));
    const status = hasNodeChanged(node, diagram, previousDiagram)
      ? 'changed'
      : getPointerStatus(node, state.markers, slot.constantPointers);
    return { ...node, pointers, status };
  });
  const edges = diagram.edges.map((edge) => ({
    ...edge,
    isNew: !previousDiagram.edges.some(({ key }) => key === edge.key),
  }));
  return { nodes, edges };
}

/** Returns an outline for each position of `layout` whose node does not exist in `diagram`. */
export function getVacantNodes(diagram, layout) {
  return layout.fixedNodes
    .filter(
      ({ column, row }) =>
        !diagram.nodes.some((node) => node.column === column && node.row === row),
    )
    .map(({ id, column, row }) => ({
      id: `vacant:${id}`,
      column,
      row,
      label: '',
      status: 'empty',
    }));
}

/** Returns each node of `diagram` with its pointers and links, for a screen reader. */
export function describeDiagram(diagram) {
  const descriptions = diagram.nodes.map(({ id, label, pointers }) => {
    const names = pointers.map(({ name }) => name);
    const subject = describeMarkedValue(label, names);
    const targetLabels = getOutgoingEdges(diagram, id).map((edge) => edge.target.label);
    return targetLabels.length > 0 ? `${subject} links to ${targetLabels.join(' and ')}` : subject;
  });
  return descriptions.join('; ');
}
