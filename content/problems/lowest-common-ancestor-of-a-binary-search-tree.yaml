statement: >-
  `p` and `q` are different nodes of a binary search tree with unique values, and either may be the
  smaller. Return their **lowest common ancestor**: the deepest node whose subtree, itself included,
  contains both. Examples give the tree level by level, and single nodes by value.
code: |
  TreeNode lowestCommonAncestor(
      TreeNode root,
      TreeNode p, TreeNode q) {
    int low = {{b1}};
    int high = {{b2}};
    TreeNode node = root;
    while (true) {
      if ({{b3}}) {
        node = node.left;
      } else if ({{b4}}) {
        node = node.right;
      } else {
        return node;
      }
    }
  }
blanks:
  - id: b1
    answer: 'Math.min(p.val, q.val)'
    explanation: >-
      `p` is not guaranteed to be the smaller node, so the lower value has to be computed.
  - id: b2
    answer: 'Math.max(p.val, q.val)'
    explanation: >-
      Either node may hold the larger value, which is the upper bound for the ancestor's value.
  - id: b3
    answer: 'high < node.val'
    explanation: >-
      If even the larger value is strictly less than this node's, both targets are in the left
      subtree.
  - id: b4
    answer: 'low > node.val'
    explanation: >-
      Both targets are in the right subtree only if the smaller is strictly greater, as equality
      means that this node is a target.
distractors:
  - 'p.val'
  - 'q.val'
  - 'high <= node.val'
  - 'low >= node.val'
  - 'low < node.val'
approach:
  question: At which node do the search paths for the two values diverge?
  concept: >-
    The searches for both values follow the same path while both are on the same side of the current
    node. The first node whose value lies between them, inclusive, is the ancestor, so one descent
    of at most the tree height h finds it.
  steps:
    - Determine the smaller and the larger target value.
    - Go left while both are smaller than the current value.
    - Go right while both are larger.
    - Return the first node where neither holds.
  timeComplexity: O(h)
  spaceComplexity: O(1)
judge:
  driver: |
    Integer run(TreeNode root, int p, int q) {
      TreeNode result = lowestCommonAncestor(root, findKey(root, p), findKey(root, q));
      return result == null ? null : result.val;
    }

    TreeNode findKey(TreeNode node, int key) {
      return node.val == key ? node : findKey(key < node.val ? node.left : node.right, key);
    }
tests:
  - input: { root: [9, 4, 12, 2, 7], p: 2, q: 7 }
    expected: 4
    example: true
  - input: { root: [9, 4, 12, 2, 7], p: 12, q: 9 }
    expected: 9
    example: true
  - input: { root: [10, 4, 12, 2, 7, null, null, null, null, 5, 8], p: 8, q: 5 }
    expected: 7
    trace: true
  - input: { root: [2, 1], p: 1, q: 2 }
    expected: 2
  - input: { root: [1, null, 2], p: 1, q: 2 }
    expected: 1
  - input: { root: [5, 3, 8], p: 8, q: 3 }
    expected: 5
  - input: { root: [4, 2, 6, 1, 3, 5, 7], p: 7, q: 5 }
    expected: 6
  - input: { root: [4, 2, 6, 1, 3, 5, 7], p: 3, q: 5 }
    expected: 4
  - input: { root: [4, 2, 6, 1, 3, 5, 7], p: 2, q: 1 }
    expected: 2
  - input: { root: [0, -6, 3, -8, -2], p: -2, q: -6 }
    expected: -6
  - input: { root: [0, -2147483648, 2147483647], p: -2147483648, q: 2147483647 }
    expected: 0
