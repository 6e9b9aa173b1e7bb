const CIRCLE_COLUMN_COUNT = 3;

const roundCoordinate = (coordinate) => Math.round(coordinate * 100) / 100;

function positionOnCircle(ids, circleIndex) {
  return ids.map((id, index) => {
    const angle = (2 * Math.PI * index) / ids.length;
    const x = roundCoordinate(circleIndex * CIRCLE_COLUMN_COUNT + 1 + Math.sin(angle));
    const y = roundCoordinate(1 - Math.cos(angle));
    return [id, { x, y, markerSide: y < 1 ? 'top' : 'bottom' }];
  });
}

/** Lays out the input graph on one circle, and the nodes that the run creates on a second. */
export function layOutGraph(snapshots) {
  const [inputNodes] = snapshots;
  const allIds = new Set(snapshots.flatMap((nodes) => [...nodes.keys()]));
  const createdIds = [...allIds].filter((id) => !inputNodes.has(id));
  const positions = new Map([[...inputNodes.keys()], createdIds].flatMap(positionOnCircle));
  return snapshots.map(() => positions);
}
