statement: >-
  Return `true` if a non-empty binary tree is **symmetric**: its left and right subtrees are mirror
  images, in both structure and values. Trees are written level by level, and `null` stands for a
  missing child.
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
    explanation: >-
      If either node is `null`, comparing their values would throw a `NullPointerException`.
  - id: b2
    answer: 'a == b'
    explanation: At least one of the two is `null` here, so they match only if both are.
  - id: b3
    answer: 'b.right'
    explanation: >-
      The left child of `a` mirrors the right child of `b`, as these are the two outer children.
  - id: b4
    answer: 'b.left'
    explanation: >-
      The right child of `a` mirrors the left child of `b`, as these are the two inner children.
distractors:
  - 'a == null'
  - 'a != b'
  - 'true'
  - 'a.right'
approach:
  question: Which pairs of nodes must be equal in a symmetric tree?
  concept: >-
    Two subtrees are mirror images when their roots are equal and the left child of each mirrors the
    right child of the other. The recursion compares each of the n nodes once and nests no deeper
    than the tree height h.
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
