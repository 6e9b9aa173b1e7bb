statement: >-
  Return the **lowest common ancestor** of two different nodes `p` and `q` in a binary tree: the
  deepest node whose subtree, itself included, contains both. Both nodes exist, and values are
  unique. Examples list the tree level by level and identify nodes by value.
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
      The search can stop at either target, because if the other is below it, this node is the
      ancestor.
  - id: b2
    answer: 'root.right'
    explanation: >-
      The values are not ordered, so the right subtree must be searched as well as the left.
  - id: b3
    answer: 'left == null'
    explanation: >-
      If the left subtree contains neither target, the result of the right subtree is returned
      unchanged.
  - id: b4
    answer: 'right == null'
    explanation: >-
      The left result is the answer only if the right subtree has no target; otherwise each side has
      one, and `root` is the ancestor.
distractors:
  - 'root == p && root == q'
  - 'root.left'
  - 'left != null'
  - 'right != null'
approach:
  question: What does it mean when each subtree of a node contains one target?
  concept: >-
    Each call returns the target that its subtree contains, or their ancestor if it contains both.
    The node that receives a result from both children is therefore the lowest common ancestor. At
    most all n nodes are visited, with recursion as deep as the tree height h.
  steps:
    - Return null for an empty subtree, and the node itself for a target.
    - Search both subtrees recursively.
    - If only one search finds a node, return that node.
    - If both do, return the current node.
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
