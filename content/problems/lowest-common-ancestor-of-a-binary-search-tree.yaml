statement: >-
  Follow the routes from `root` down to two separate nodes `p` and `q` of a binary search tree with
  no repeated keys. Name the last node that lies on both routes, which might be `p` or `q`. Either
  of them may hold the smaller key.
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
    explanation: The targets come in no promised order, so the lesser key has to be worked out.
  - id: b2
    answer: 'Math.max(p.val, q.val)'
    explanation: The greater key closes the interval in which the key of the ancestor must fall.
  - id: b3
    answer: 'high < node.val'
    explanation: If even the greater target is below this key, both routes turn left.
  - id: b4
    answer: 'low > node.val'
    explanation: >-
      Both routes turn right only when the lesser target is strictly above, as equality means one
      has arrived.
distractors:
  - 'p.val'
  - 'q.val'
  - 'high <= node.val'
  - 'low >= node.val'
  - 'low < node.val'
approach:
  question: At which node would the searches for the two keys part ways?
  concept: >-
    Two lookups take the same turns for as long as both keys are on the same side of the current
    one. The first key that falls between them, ends included, is where the shared route finishes,
    so no subtree needs exploring.
  steps:
    - Put the two keys in order.
    - Descend to the left while both are smaller than the current key.
    - Descend to the right while both are larger.
    - Settle on the first node where neither holds.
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
