import { PROBLEMS } from '../../../../../../test/support/content';
import { getTrace } from '../../services/traceCatalog';
import { decodeDiagram, getDiagramLayout, NODE_HEIGHT } from '../diagramLayout';

// The content width of the values panel on a 320 dp phone.
const PANEL_WIDTH = 262;

const DIAGRAMS = PROBLEMS.flatMap(({ id }) =>
  getTrace(id)
    .slots.filter((slot) => slot.constantPointers)
    .map((slot) => [id, slot]),
);

/** Returns the bounds of the nodes in each value of the diagram `slot`. */
function getNodeBounds(slot) {
  const { getCenter, nodeWidth } = getDiagramLayout(slot, PANEL_WIDTH);
  return slot.values.map((value) =>
    decodeDiagram(value)
      .nodes.map(getCenter)
      .map(({ x, y }) => ({
        left: x - nodeWidth / 2,
        right: x + nodeWidth / 2,
        top: y - NODE_HEIGHT / 2,
        bottom: y + NODE_HEIGHT / 2,
      })),
  );
}

function findOverlaps(boxes) {
  const isOverlapping = (first, second) =>
    first !== second &&
    Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom);
  return boxes.filter((box) => boxes.some((other) => isOverlapping(box, other)));
}

describe.each(DIAGRAMS)('the diagram of %s at 320 dp', (_problemId, slot) => {
  it('has no overlapping nodes', () => {
    expect(getNodeBounds(slot).flatMap(findOverlaps)).toEqual([]);
  });

  it('clips no node', () => {
    const { height } = getDiagramLayout(slot, PANEL_WIDTH);
    const isInside = ({ left, right, top, bottom }) =>
      left >= 0 && right <= PANEL_WIDTH && top >= 0 && bottom <= height;

    expect(
      getNodeBounds(slot)
        .flat()
        .filter((box) => !isInside(box)),
    ).toEqual([]);
  });
});

it('has a diagram for every problem with a ListNode or a TreeNode', () => {
  const diagramIds = DIAGRAMS.map(([problemId]) => problemId);
  const nodeProblems = PROBLEMS.filter(({ codeTemplate }) =>
    /ListNode|TreeNode/.test(codeTemplate),
  );

  expect(diagramIds).toEqual(expect.arrayContaining(nodeProblems.map((problem) => problem.id)));
});
