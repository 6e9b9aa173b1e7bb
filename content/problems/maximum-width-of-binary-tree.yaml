statement: >-
  Return the maximum width among the levels of a non-empty binary tree. A level's width counts the
  positions from its leftmost to its rightmost node, **including empty positions** between them, and
  fits in an `int`. The example lists nodes level by level, with `null` for a missing child.
code: |
  // Leftmost index of each level.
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
      The list has one entry per level reached so far, so this holds only for the first node visited
      on a level, which is its leftmost.
  - id: b2
    answer: 'starts.get(depth)'
    explanation: >-
      Width is measured from the leftmost node of the same level, which need not have index 0.
  - id: b3
    answer: '2 * offset'
    explanation: >-
      Each position before the parent, empty or not, accounts for two positions on the next level.
  - id: b4
    answer: '2 * offset + 1'
    explanation: >-
      A right child is one position after the left child, whether or not the left child exists.
  - id: b5
    answer: 'offset + 1'
    explanation: >-
      The width counts both end nodes, so it is one more than the distance from the leftmost node.
distractors:
  - 'depth > starts.size()'
  - 'starts.isEmpty()'
  - 'starts.get(0)'
  - 'index + 1'
  - 'offset'
approach:
  question: How can you count the gaps in a level without storing them?
  concept: >-
    Index the positions of each level as in a binary heap, doubling the index at every step down.
    Empty positions then use indexes but no memory, and each of the n nodes needs one subtraction.
    Only the leftmost index is stored for each of the h levels.
  steps:
    - Traverse depth first, left before right, passing each node its index.
    - Store the first index seen on each level.
    - Compute the distance of each node from that index.
    - Double the distance for a left child, and add one more for a right child.
    - Return the largest width found in the subtree.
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
