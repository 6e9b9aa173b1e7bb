statement: >-
  Return the **maximum depth** of a binary tree: the number of nodes on the longest path from `root`
  down to a leaf. An empty tree has depth 0. In the example, nodes appear level by level and `null`
  is a missing child.
code: |
  int maxDepth(TreeNode root) {
    if ({{b1}}) {
      return 0;
    }
    int left = maxDepth(root.left);
    int right = maxDepth(root.right);
    int childDepth =
        {{b2}};
    return {{b3}};
  }
blanks:
  - id: b1
    answer: 'root == null'
    explanation: >-
      Only an empty subtree has depth 0, as a node without a left child still counts and may have a
      right child.
  - id: b2
    answer: 'Math.max(left, right)'
    explanation: >-
      A downward path continues through only one child, so the deeper subtree gives the longest
      path.
  - id: b3
    answer: 'childDepth + 1'
    explanation: The current node adds one level to the depth of its deeper subtree.
distractors:
  - 'root.left == null'
  - 'Math.min(left, right)'
  - 'left + right'
  - 'childDepth'
approach:
  question: Given the depths of both subtrees, what is the depth of the tree?
  concept: >-
    The longest path from any node continues through its deeper subtree, which defines depth
    recursively. There is one call for each of the n nodes, and the calls nest only as deep as the
    tree height h.
  steps:
    - Return zero for an empty subtree.
    - Compute the depths of both subtrees recursively.
    - Take the larger depth and count the current node too.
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
