statement: >-
  Count the nodes on the longest downward route from `root` to a leaf of a binary tree. A lone node
  has depth 1, and a tree without nodes has depth 0.
code: |
  int maxDepth(TreeNode root) {
    if ({{b1}}) {
      return 0;
    }
    int left = maxDepth(root.left);
    int right = maxDepth(root.right);
    int below = {{b2}};
    return {{b3}};
  }
blanks:
  - id: b1
    answer: 'root == null'
    explanation: Only an absent subtree has no depth, as even a leaf is one level tall.
  - id: b2
    answer: 'Math.max(left, right)'
    explanation: A route can follow just one child, and the taller side makes it longest.
  - id: b3
    answer: 'below + 1'
    explanation: The current node adds a level on top of whatever hangs under it.
distractors:
  - 'root.left == null'
  - 'Math.min(left, right)'
  - 'left + right'
  - 'below'
approach:
  question: >-
    Suppose both children told you their depths: what would yours be?
  concept: >-
    The longest route from any node continues through its taller subtree. That defines depth in
    terms of smaller copies of the same problem, and the calls nest only as deep as the height h.
  steps:
    - Give a missing subtree a depth of zero.
    - Ask each child how deep it goes.
    - Pick the greater reply and count the current node too.
  timeComplexity: O(n)
  spaceComplexity: O(h)
tests:
  - input: { root: [8, 4, 6, null, null, 5] }
    expected: 3
    example: true
    trace: true
  - input: { root: [] }
    expected: 0
  - input: { root: [3] }
    expected: 1
  - input: { root: [1, 2] }
    expected: 2
  - input: { root: [1, null, 2] }
    expected: 2
  - input: { root: [1, 2, 3] }
    expected: 2
  - input: { root: [4, 3, null, 2, null, 1] }
    expected: 4
  - input: { root: [0, 0, 0, 0, 0, 0, 0] }
    expected: 3
  - input: { root: [-1, -2, -3, null, -4, null, null, -5] }
    expected: 4
