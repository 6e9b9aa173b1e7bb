statement: >-
  Return the maximum path sum in a non-empty binary tree. A **path** joins one or more distinct
  nodes along parent-child edges and need not include `root`. Values may be negative, and all sums
  fit in an `int`. Examples go level by level, with `null` for a missing child.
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
      If every value is negative, so is the result, and an initial 0 would never be replaced.
  - id: b2
    answer: 'left + right'
    explanation: A path whose highest node is this one can extend into both subtrees.
  - id: b3
    answer: 'Math.max(best, total)'
    explanation: >-
      Any node can be the highest node of the best path, so the maximum is kept across all of them.
  - id: b4
    answer: 'Math.max(left, right)'
    explanation: >-
      A path that continues to the parent can include only one child, so it takes the larger gain.
  - id: b5
    answer: 'Math.max(gain, 0)'
    explanation: >-
      A negative gain would lower the parent's sum, so returning 0 leaves this subtree out of the
      path.
distractors:
  - '0'
  - 'gain'
  - 'Math.max(total, 0)'
  - 'Math.min(left, right)'
approach:
  question: >-
    How does the best path whose highest node is this one differ from the best path that its parent
    can extend?
  concept: >-
    Every path has one highest node and descends into at most two of its subtrees. Each of the n
    nodes therefore updates the result using both children, but returns a gain that uses only one.
    The recursion depth is the tree height h.
  steps:
    - Compute each child's gain, which is its best downward path sum or zero.
    - Update the maximum with the node's value plus both gains.
    - Add the node's value to the larger gain.
    - Return that sum to the parent, or zero if it is negative.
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
