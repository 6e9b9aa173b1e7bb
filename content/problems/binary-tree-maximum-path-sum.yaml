statement: >-
  A path links one or more nodes along parent-child edges, repeats none, and need not touch `root`.
  Values may be negative. What is the highest total that a path in this non-empty binary tree can
  reach? Every path's total stays within `int`.
code: |
  int best = {{b1}};

  int maxPathSum(TreeNode root) {
    computeGain(root);
    return best;
  }

  int computeGain(TreeNode node) {
    if (node == null) {
      return 0;
    }
    int left = computeGain(node.left);
    int right = computeGain(node.right);
    int total = node.val
        + {{b2}};
    best = {{b3}};
    int gain = node.val
        + {{b4}};
    return {{b5}};
  }
blanks:
  - id: b1
    answer: 'Integer.MIN_VALUE'
    explanation: >-
      An all-negative tree has a negative result, which a starting score of zero would mask.
  - id: b2
    answer: 'left + right'
    explanation: A path whose highest point is this node is free to descend on both sides.
  - id: b3
    answer: 'Math.max(best, total)'
    explanation: >-
      The winning path can peak anywhere, so each node competes against all those examined before.
  - id: b4
    answer: 'Math.max(left, right)'
    explanation: >-
      A path that continues to the parent cannot fork, so it keeps only the richer branch.
  - id: b5
    answer: 'Math.max(gain, 0)'
    explanation: A branch that loses points is offered as nothing, letting the parent leave it out.
distractors:
  - '0'
  - 'gain'
  - 'Math.max(total, 0)'
  - 'Math.min(left, right)'
approach:
  question: >-
    How does the best path that peaks at a node differ from the best one its parent can extend?
  concept: >-
    Every path has a single highest node, with up to two arms hanging from it. So each node does two
    jobs: it scores itself with both arms as a finished path, and it offers just one arm to its
    parent. Arms with a negative sum are better dropped.
  steps:
    - Obtain the most profitable arm from each child.
    - Join both arms through the node and challenge the overall record.
    - Extend the stronger arm by the value of the node.
    - Offer that arm upward, or zero if it would do harm.
  timeComplexity: O(n)
  spaceComplexity: O(h)
tests:
  - input: { root: [-6, 4, 5, null, null, 7, 3] }
    expected: 15
    example: true
    trace: true
  - input: { root: [-4, -2] }
    expected: -2
    example: true
  - input: { root: [5] }
    expected: 5
  - input: { root: [-3] }
    expected: -3
  - input: { root: [2, 3, 4] }
    expected: 9
  - input: { root: [3, -1, -2] }
    expected: 3
  - input: { root: [4, -7, 2] }
    expected: 6
  - input: { root: [1, 2, 3, 4, 5] }
    expected: 11
  - input: { root: [1, null, 2, null, 3] }
    expected: 6
  - input: { root: [0, 0, 0] }
    expected: 0
  - input: { root: [-20, 9, 1, 8, 7] }
    expected: 24
  - input: { root: [-1, 6, 7] }
    expected: 12
  - input: { root: [-2147483648] }
    expected: -2147483648
  - input: { root: [2, -1, 3, 8, -4] }
    expected: 12
