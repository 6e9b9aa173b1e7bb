import { isArc, NODE_HEIGHT } from './diagramLayout';

const ARROW_GAP = 3;
const ARROWHEAD_LENGTH = 5.5;
const ARROWHEAD_ANGLE = Math.PI / 5;
const PARALLEL_EDGE_GAP = 10;
const ARC_INSET = 6;
const ARC_BASE_HEIGHT = 14;
const ARC_HEIGHT_PER_COLUMN = 4;
const MAX_ARC_HEIGHT = 28;

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const getAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

function movePoint({ x, y }, angle, distance) {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

/** Edges between the same two nodes run side by side, with back links at the bottom. */
function getParallelEdgeOffset(edge, edges) {
  const ends = [edge.source, edge.target];
  const parallelEdges = edges
    .filter(({ source, target }) => ends.includes(source) && ends.includes(target))
    .sort((first, second) => first.isBackLink - second.isBackLink);
  const { source, target } = edge;
  const direction = Math.sign(target.column - source.column || target.row - source.row);
  return (
    direction * (parallelEdges.indexOf(edge) - (parallelEdges.length - 1) / 2) * PARALLEL_EDGE_GAP
  );
}

function getLineCurve(edge, edges, { getCenter, nodeWidth, hasArrows }) {
  const angle = getAngle(getCenter(edge.source), getCenter(edge.target));
  const ellipseRadius =
    0.5 / Math.hypot(Math.cos(angle) / nodeWidth, Math.sin(angle) / NODE_HEIGHT);
  const inset = ellipseRadius + (hasArrows ? ARROW_GAP : 0);
  const edgeOffset = getParallelEdgeOffset(edge, edges);
  const getOffsetCenter = (node) => movePoint(getCenter(node), angle + Math.PI / 2, edgeOffset);
  const start = movePoint(getOffsetCenter(edge.source), angle, inset);
  return { start, control: start, end: movePoint(getOffsetCenter(edge.target), angle, -inset) };
}

/** An arc runs on the side of the row that has no markers. */
function getArcCurve({ source, target }, { getCenter }) {
  const side = source.markerSide === 'top' ? 1 : -1;
  const columnSpan = target.column - source.column;
  const inset = Math.sign(columnSpan) * ARC_INSET;
  const height = ARC_BASE_HEIGHT + Math.abs(columnSpan) * ARC_HEIGHT_PER_COLUMN;
  const y = getCenter(source).y + side * (NODE_HEIGHT / 2 + ARROW_GAP);
  const start = { x: getCenter(source).x + inset, y };
  const end = { x: getCenter(target).x - inset, y };
  const control = { x: (start.x + end.x) / 2, y: y + side * Math.min(height, MAX_ARC_HEIGHT) };
  return { start, control, end };
}

/** Returns the SVG path of `edge` in `diagram`, with an arrowhead if the `layout` has arrows. */
export function getEdgePath(edge, diagram, layout) {
  const { start, control, end } = isArc(edge, diagram.nodes)
    ? getArcCurve(edge, layout)
    : getLineCurve(edge, diagram.edges, layout);
  const curve = `M${formatPoint(start)} Q${formatPoint(control)} ${formatPoint(end)}`;
  if (!layout.hasArrows) return curve;

  const [first, second] = [ARROWHEAD_ANGLE, -ARROWHEAD_ANGLE].map((angle) =>
    formatPoint(movePoint(end, getAngle(end, control) + angle, ARROWHEAD_LENGTH)),
  );
  return `${curve} M${first} L${formatPoint(end)} L${second}`;
}
