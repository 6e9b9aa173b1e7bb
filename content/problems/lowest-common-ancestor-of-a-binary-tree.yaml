statement: >-
  Two different nodes, `p` and `q`, both belong to a binary tree whose values are unique. Identify
  the deepest node that has both in its subtree. A node's subtree includes the node itself.
code: |
  TreeNode lowestCommonAncestor(
      TreeNode root,
      TreeNode p, TreeNode q) {
    if (root == null) {
      return null;
    }
    if ({{b1}}) {
      return root;
    }
    TreeNode left = lowestCommonAncestor(
        root.left, p, q);
    TreeNode right = lowestCommonAncestor(
        {{b2}}, p, q);
    if ({{b3}}) {
      return right;
    }
    if ({{b4}}) {
      return left;
    }
    return root;
  }
blanks:
  - id: b1
    answer: 'root == p || root == q'
    explanation: >-
      Meeting either target ends the descent, for if the other lies below, this one is the ancestor
      anyway.
  - id: b2
    answer: 'root.right'
    explanation: >-
      Values give no hint of where a target is, so the second branch needs searching as well.
  - id: b3
    answer: 'left == null'
    explanation: >-
      When the first branch comes back with nothing, the finding of the second is passed up
      unchanged.
  - id: b4
    answer: 'right == null'
    explanation: >-
      The first finding stands alone only if the second branch is bare; otherwise the targets split
      here.
distractors:
  - 'root == p && root == q'
  - 'root.left'
  - 'left != null'
  - 'right != null'
approach:
  question: What does it mean when both branches of a node report a find?
  concept: >-
    Let each subtree report a target that it contains, or their ancestor if it contains both. The
    two reports travel upward separately until they reach the same node, and that meeting point is
    then relayed to the top.
  steps:
    - Report nothing from an empty branch, and report a target on sight.
    - Gather the reports of both children.
    - Forward a lone report as it is.
    - With two reports in hand, name the current node.
  timeComplexity: O(n)
  spaceComplexity: O(h)
judge:
  driver: |
    Integer run(TreeNode root, int p, int q) {
      TreeNode ancestor = lowestCommonAncestor(root, findNode(root, p), findNode(root, q));
      return ancestor == null ? null : ancestor.val;
    }

    TreeNode findNode(TreeNode node, int value) {
      if (node == null || node.val == value) {
        return node;
      }
      TreeNode match = findNode(node.left, value);
      return match != null ? match : findNode(node.right, value);
    }
tests:
  - input: { root: [8, 3, 6, 1, 9], p: 1, q: 9 }
    expected: 3
    example: true
    trace: true
  - input: { root: [8, 3, 6, 1, 9], p: 3, q: 9 }
    expected: 3
    example: true
  - input: { root: [1, 2], p: 1, q: 2 }
    expected: 1
  - input: { root: [1, null, 2], p: 2, q: 1 }
    expected: 1
  - input: { root: [1, 2, 3], p: 3, q: 2 }
    expected: 1
  - input: { root: [1, 2, 3, 4, 5, 6, 7], p: 6, q: 7 }
    expected: 3
  - input: { root: [1, 2, 3, 4, 5, 6, 7], p: 4, q: 7 }
    expected: 1
  - input: { root: [1, null, 2, null, 3, null, 4], p: 4, q: 3 }
    expected: 3
  - input: { root: [0, -1, -2, -3, -4, null, null, null, null, -5], p: -5, q: -3 }
    expected: -1
