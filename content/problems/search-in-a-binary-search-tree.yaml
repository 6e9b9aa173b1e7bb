statement: >-
  Look up `val` in a binary search tree, where smaller keys lie to the left of each node and larger
  keys to the right. The result is the matching node with its subtree, or `null` (an empty tree) if
  the key is not stored.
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
      A failed lookup walks off the tree, and this guard has to run before any key is read.
  - id: b2
    answer: 'node.val != val'
    explanation: The walk goes on only as long as the key in hand is the wrong one.
  - id: b3
    answer: 'val < node.val'
    explanation: A key below the current one can be stored nowhere but in the left subtree.
distractors:
  - 'node.left != null'
  - 'node.val == val'
  - 'val > node.val'
  - 'val < root.val'
approach:
  question: How much of the tree does a single comparison eliminate?
  concept: >-
    Each key separates its descendants into smaller and larger, so one comparison dismisses a whole
    subtree. The lookup traces a single downward route, no longer than the height h, and never has
    to backtrack.
  steps:
    - Stand on the root.
    - Halt on the sought key, or when no node is underfoot.
    - Turn left for a smaller key and right for a larger one.
    - Wherever you halted is the result.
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
