statement: >-
  Imagine folding a binary tree along a vertical line through `root`, which is never `null`. Tell
  whether the two sides would coincide exactly, in shape as well as in values.
code: |
  boolean isSymmetric(TreeNode root) {
    return isMirror(
        root.left, root.right);
  }

  boolean isMirror(
      TreeNode a, TreeNode b) {
    if ({{b1}}) {
      return {{b2}};
    }
    return a.val == b.val
        && isMirror(a.left, {{b3}})
        && isMirror(a.right, {{b4}});
  }
blanks:
  - id: b1
    answer: 'a == null || b == null'
    explanation: Values cannot be read once even one of the two sides is missing.
  - id: b2
    answer: 'a == b'
    explanation: Two gaps reflect each other, but a gap facing a node does not.
  - id: b3
    answer: 'b.right'
    explanation: The fold brings the two outer children together.
  - id: b4
    answer: 'b.left'
    explanation: The inner children, nearest the fold, make up the remaining pair.
distractors:
  - 'a == null'
  - 'a != b'
  - 'true'
  - 'a.right'
approach:
  question: Which node lands on which when the tree is folded?
  concept: >-
    Symmetry is a property of two subtrees taken together, not of either alone. They reflect each
    other when their roots agree and their children match crosswise, so the recursion moves through
    both at once in opposite directions.
  steps:
    - Begin with the two children of the root as a pair.
    - If a member of the pair is absent, require the other to be absent too.
    - Require equal values from two present nodes.
    - Apply the same test to their outer children and to their inner children.
  timeComplexity: O(n)
  spaceComplexity: O(h)
tests:
  - input: { root: [5, 3, 3, 8, 1, 1, 8] }
    expected: true
    example: true
    trace: true
  - input: { root: [5, 3, 3, 8, null, 8] }
    expected: false
    example: true
  - input: { root: [1] }
    expected: true
  - input: { root: [1, 2] }
    expected: false
  - input: { root: [1, null, 2] }
    expected: false
  - input: { root: [1, 2, 3] }
    expected: false
  - input: { root: [1, 2, 2, 3, 4, 3, 4] }
    expected: false
  - input: { root: [1, 2, 2, null, 3, 3] }
    expected: true
  - input: { root: [0, -1, -1, 4, null, null, 4] }
    expected: true
  - input: { root: [1, 2, 2, 3, 4, 5, 3] }
    expected: false
  - input: { root: [1, 2, 2, 3, 4, 4, 5] }
    expected: false
  - input: { root: [2, 2, 2, 2, null, 2] }
    expected: false
