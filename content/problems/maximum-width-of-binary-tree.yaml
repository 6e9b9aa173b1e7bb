statement: >-
  The width of a tree level runs from its leftmost node to its rightmost, **including the gaps**
  between them where a completely filled level would have nodes. Measure the widest level of a
  non-empty binary tree. No width overflows an `int`.
code: |
  List<Integer> starts =
      new ArrayList<>();

  int widthOfBinaryTree(TreeNode root) {
    return measureWidth(root, 0, 0);
  }

  int measureWidth(TreeNode node,
      int depth, int index) {
    if (node == null) {
      return 0;
    }
    if ({{b1}}) {
      starts.add(index);
    }
    int offset =
        index - {{b2}};
    int left = measureWidth(node.left,
        depth + 1, {{b3}});
    int right = measureWidth(node.right,
        depth + 1, {{b4}});
    return Math.max({{b5}},
        Math.max(left, right));
  }
blanks:
  - id: b1
    answer: 'depth == starts.size()'
    explanation: >-
      A level has no entry until its first visitor, and going left first makes that visitor the
      leftmost.
  - id: b2
    answer: 'starts.get(depth)'
    explanation: >-
      Counting from the leftmost node of the same level keeps positions small even in a very deep
      tree.
  - id: b3
    answer: '2 * offset'
    explanation: >-
      Every slot before the parent, filled or not, accounts for two slots on the level below.
  - id: b4
    answer: '2 * offset + 1'
    explanation: A right child takes the slot after its sibling, whether or not that sibling exists.
  - id: b5
    answer: 'offset + 1'
    explanation: A span includes both of its ends, so it is one more than the distance between them.
distractors:
  - 'depth > starts.size()'
  - 'starts.isEmpty()'
  - 'starts.get(0)'
  - 'index + 1'
  - 'offset'
approach:
  question: How can you count the gaps in a level without storing them?
  concept: >-
    Number the slots of each level as a binary heap would, doubling the position at every step down.
    Gaps then use up numbers without using memory, and any width is a subtraction away. Only one
    starting position is kept for each of the h levels.
  steps:
    - Explore depth first, left before right, carrying a slot number.
    - Note the first slot number seen on each level.
    - Express every node as a distance from that first slot.
    - Double the distance for a left child, and add one more for a right child.
    - Bubble up the longest span encountered.
  timeComplexity: O(n)
  spaceComplexity: O(h)
tests:
  - input: { root: [4, 2, 7, 1, null, null, 9] }
    expected: 4
    example: true
    trace: true
  - input: { root: [1] }
    expected: 1
  - input: { root: [1, 2] }
    expected: 1
  - input: { root: [1, null, 2] }
    expected: 1
  - input: { root: [1, 2, 3] }
    expected: 2
  - input: { root: [1, 2, 3, null, 4, 5] }
    expected: 2
  - input: { root: [1, 2, 3, null, 4, null, 5] }
    expected: 3
  - input: { root: [1, null, 2, null, 3, 4, 5] }
    expected: 2
  - input: { root: [1, 2, 3, 4, null, null, 5, 6, null, null, 7] }
    expected: 8
  - input: { root: [1, 2, 3, 4, null, 5] }
    expected: 3
  - input: { root: [0, 0, 0, 0] }
    expected: 2
  - input: { root: [-1, -2, -3, -4, -5, -6, -7] }
    expected: 4
trace:
  indexes:
    starts: [depth]
