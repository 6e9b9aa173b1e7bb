statement: >-
  Rank the values of a binary search tree from the smallest, which has rank 1,
  and return the one of rank `k`. No value repeats, and `k` is between 1 and
  the number of nodes.
code: |
  int kthSmallest(TreeNode root, int k) {
    Deque<TreeNode> stack =
        new ArrayDeque<>();
    TreeNode node = root;
    int count = 0;
    while (true) {
      while ({{b1}}) {
        stack.push(node);
        node = {{b2}};
      }
      node = {{b3}};
      count++;
      if ({{b4}}) {
        return node.val;
      }
      node = {{b5}};
    }
  }
blanks:
  - id: b1
    answer: 'node != null'
    explanation: The descent must stack its last node too, and do nothing for an empty subtree.
  - id: b2
    answer: 'node.left'
    explanation: A node waits on the stack while the values below its own are ranked.
  - id: b3
    answer: 'stack.pop()'
    explanation: The top holds the least unranked value, and removing it prevents a second count.
  - id: b4
    answer: 'count == k'
    explanation: The counter already includes this node, so it is exactly the node's rank.
  - id: b5
    answer: 'node.right'
    explanation: Values between this node and its waiting ancestor all sit in that subtree.
distractors:
  - 'node.left != null'
  - 'stack.peek()'
  - 'count == k - 1'
  - 'count > k'
approach:
  question: Can you produce the values in ascending order and quit partway?
  concept: >-
    An explicit stack turns inorder traversal into something you can pause after
    any node. Only one root-to-leaf path, of height h, is ever stored, and the
    values beyond the requested rank are never counted.
  steps:
    - Descend toward smaller values, stacking each node that you pass.
    - Take the top node off and give it the next rank.
    - Stop if that is the rank you were asked for.
    - Otherwise restart the descent from its larger child.
  timeComplexity: O(h + k)
  spaceComplexity: O(h)
tests:
  - input: { root: [7, 4, 9, 2, 5], k: 3 }
    expected: 5
    example: true
    trace: true
  - input: { root: [6], k: 1 }
    expected: 6
  - input: { root: [5, 2, 8], k: 1 }
    expected: 2
  - input: { root: [5, 2, 8], k: 2 }
    expected: 5
  - input: { root: [5, 2, 8], k: 3 }
    expected: 8
  - input: { root: [9, 6, null, 3, null, 1], k: 4 }
    expected: 9
  - input: { root: [1, null, 4, null, 7], k: 2 }
    expected: 4
  - input: { root: [-3, -8, 4, null, -5, 0], k: 4 }
    expected: 0
  - input: { root: [0, -2147483648, 2147483647], k: 3 }
    expected: 2147483647
