import { getMaxMarkerCount } from './markers';
import { getMaxTextWidth, MARKER_FONT } from './metrics';
import { RADIUS, TYPOGRAPHY } from '../../../shared/styles';

export const NODE_HEIGHT = 30;
export const MARKER_GAP = 3;

const NODE_INSET = 8;
const STROKE_MARGIN = 2;
const ARC_MARGIN = 18;

const LIST = { cornerRadius: RADIUS.cell, hasArrows: true, maxColumnPitch: 68, rowPitch: 58 };
const TREE = { cornerRadius: NODE_HEIGHT / 2, hasArrows: false, maxColumnPitch: 42, rowPitch: 44 };
const STYLE_BY_KIND = {
  linkedList: LIST,
  doublyLinkedList: { ...LIST, hasMovingNodes: true },
  tree: TREE,
  trie: TREE,
  graph: { ...TREE, hasArrows: true, maxColumnPitch: 52, rowPitch: 46 },
};

/** Returns the `nodes` and `edges` of a diagram slot's `value` as objects. */
export function decodeDiagram({ nodes, edges }) {
  const decodedNodes = nodes.map(([id, label, column, row, markerSide, isTerminal = false]) => ({
    id,
    label,
    column,
    row,
    markerSide,
    isTerminal,
  }));
  const findNode = (id) => decodedNodes.find((node) => node.id === id);
  return {
    nodes: decodedNodes,
    edges: edges.map(([sourceId, targetId, isBackLink = false]) => ({
      key: `${sourceId}:${targetId}:${isBackLink}`,
      source: findNode(sourceId),
      target: findNode(targetId),
      isBackLink,
    })),
  };
}

/** Returns whether `edge` must curve around one of `nodes` that lies between its ends. */
export function isArc({ source, target }, nodes) {
  return nodes.some(
    ({ column, row }) =>
      row === source.row &&
      row === target.row &&
      (column - source.column) * (column - target.column) < 0,
  );
}

function getMargins(slot, nodes, nodeWidth) {
  const getMarkerHeight = (side) => {
    const ids = new Set(nodes.filter((node) => node.markerSide === side).map((node) => node.id));
    return getMaxMarkerCount(slot.markerSets, [...ids]) * MARKER_FONT.lineHeight + MARKER_GAP;
  };
  const names = slot.markerSets.flat().map(([name]) => name);
  const markerWidth = getMaxTextWidth(names, MARKER_FONT);
  const overhang = Math.max(STROKE_MARGIN, (markerWidth - nodeWidth) / 2);
  const hasSideMarkers = nodes.some((node) => node.markerSide === 'right');
  return {
    top: getMarkerHeight('top'),
    bottom: getMarkerHeight('bottom'),
    left: hasSideMarkers ? STROKE_MARGIN : overhang,
    right: hasSideMarkers ? markerWidth + MARKER_GAP + STROKE_MARGIN : overhang,
  };
}

/**
 * Returns the geometry of the diagram `slot` within `width`. It fits every value of the slot, so
 * that `getCenter` maps a column and a row to the same point at every step.
 */
export function getDiagramLayout(slot, width) {
  const style = STYLE_BY_KIND[slot.kind];
  const diagrams = slot.values.map(decodeDiagram);
  const nodes = diagrams.flatMap((diagram) => diagram.nodes);
  const nodeByPosition = new Map(nodes.map((node) => [`${node.column}:${node.row}`, node]));
  const lastColumn = Math.max(...nodes.map((node) => node.column));
  const lastRow = Math.max(...nodes.map((node) => node.row));
  const labels = nodes.map((node) => node.label);
  const nodeWidth = Math.max(
    NODE_HEIGHT,
    getMaxTextWidth(labels, TYPOGRAPHY.codeSmall) + NODE_INSET,
  );
  const margins = getMargins(slot, nodes, nodeWidth);

  const freeWidth = width - margins.left - margins.right - nodeWidth;
  const columnPitch = Math.min(style.maxColumnPitch, freeWidth / lastColumn);
  const left = margins.left + nodeWidth / 2;

  const hasArc = diagrams.some((diagram) =>
    diagram.edges.some((edge) => isArc(edge, diagram.nodes)),
  );
  const hasInnerMarkers = nodes.some((node) => node.markerSide === 'bottom' && node.row < lastRow);
  const rowPitch = hasInnerMarkers ? TREE.rowPitch + margins.bottom : style.rowPitch;
  const top = Math.max(margins.top, hasArc ? ARC_MARGIN : 0) + NODE_HEIGHT / 2;

  return {
    width: left + lastColumn * columnPitch + nodeWidth / 2 + margins.right,
    height: top + lastRow * rowPitch + NODE_HEIGHT / 2 + margins.bottom,
    nodeWidth,
    fixedNodes: style.hasMovingNodes ? [] : [...nodeByPosition.values()],
    cornerRadius: style.cornerRadius,
    hasArrows: style.hasArrows,
    getCenter: ({ column, row }) => ({ x: left + column * columnPitch, y: top + row * rowPitch }),
  };
}
