statement: >-
  Return the `k`th smallest value in a binary search tree, counting from 1. Values are distinct, and
  `k` is between 1 and the number of nodes. The example writes the tree level by level.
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
    explanation: >-
      The loop must push the leftmost node too, and must not dereference `node` when the subtree is
      empty.
  - id: b2
    answer: 'node.left'
    explanation: Smaller values are in the left subtree, so they must be counted before this node.
  - id: b3
    answer: 'stack.pop()'
    explanation: >-
      The top of the stack is the smallest uncounted node, and removing it prevents counting it
      twice.
  - id: b4
    answer: 'count == k'
    explanation: The counter already includes this node, so it is exactly the node's rank.
  - id: b5
    answer: 'node.right'
    explanation: >-
      The right subtree holds the values between this node and the next ancestor on the stack.
distractors:
  - 'node.left != null'
  - 'stack.peek()'
  - 'count == k - 1'
  - 'count > k'
approach:
  question: Can you produce the values in ascending order and stop early?
  concept: >-
    Inorder traversal visits a binary search tree in ascending order, so it can stop after k nodes.
    The explicit stack stores only nodes of one downward path, at most the tree height h.
  steps:
    - Descend through left children, pushing every node on the way.
    - Pop the top node and increment the count.
    - Return its value if the count has reached the requested rank.
    - Otherwise repeat the descent from its right child.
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
