statement: >-
  In a **binary search tree**, each node's left subtree holds smaller values and its right subtree
  holds larger ones. Return the node whose value is `val`, or `null` if there is none. Examples show
  the tree and the returned subtree level by level, with `[]` for `null`.
code: |
  TreeNode searchBST(
      TreeNode root, int val) {
    TreeNode node = root;
    while ({{b1}}
        && {{b2}}) {
      if ({{b3}}) {
        node = node.left;
      } else {
        node = node.right;
      }
    }
    return node;
  }
blanks:
  - id: b1
    answer: 'node != null'
    explanation: >-
      A search for a missing value ends at `null`, so this check must come before `node.val` is
      read.
  - id: b2
    answer: 'node.val != val'
    explanation: The search continues only while the current node does not hold the target value.
  - id: b3
    answer: 'val < node.val'
    explanation: A value smaller than the current node's can only be in its left subtree.
distractors:
  - 'node.left != null'
  - 'node.val == val'
  - 'val > node.val'
  - 'val < root.val'
approach:
  question: How much of the tree does a single comparison eliminate?
  concept: >-
    Each node separates its descendants into smaller and larger values, so one comparison eliminates
    a whole subtree. The search follows one downward path, no longer than the tree height h, and
    never backtracks.
  steps:
    - Start the search at the root.
    - Stop at the target value or at a missing child.
    - Go left if the target is smaller, and right if it is larger.
    - Return the node where the search stopped, which may be null.
  timeComplexity: O(h)
  spaceComplexity: O(1)
tests:
  - input: { root: [8, 3, 9, 1, 6], val: 3 }
    expected: [3, 1, 6]
    example: true
  - input: { root: [8, 3, 9, 1, 6], val: 7 }
    expected: []
    example: true
  - input: { root: [8, 3, 12, 1, 6, 10, 14], val: 6 }
    expected: [6]
    trace: true
  - input: { root: [5], val: 5 }
    expected: [5]
  - input: { root: [5], val: 2 }
    expected: []
  - input: { root: [1, null, 2, null, 3], val: 3 }
    expected: [3]
  - input: { root: [8, 3, 12, 1, 6, 10, 14], val: 10 }
    expected: [10]
  - input: { root: [0, -4, 5, -9], val: -9 }
    expected: [-9]
  - input: { root: [4, 2, 6], val: 4 }
    expected: [4, 2, 6]
  - input: { root: [0, -2147483648, 2147483647], val: 2147483647 }
    expected: [2147483647]
