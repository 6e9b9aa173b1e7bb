statement: >-
  Return the **inorder** traversal of a binary tree without recursion: left subtree, node, right
  subtree. A `TreeNode` has the fields `val`, `left` and `right`, and an empty tree is `null`.
  Examples list a tree level by level, left to right, with `null` for a missing child.
code: |
  List<Integer> inorderTraversal(
      TreeNode root) {
    List<Integer> values =
        new ArrayList<>();
    Deque<TreeNode> stack =
        new ArrayDeque<>();
    TreeNode node = root;
    while (node != null
        || {{b1}}) {
      while (node != null) {
        stack.push(node);
        node = {{b2}};
      }
      node = {{b3}};
      values.add(node.val);
      node = {{b4}};
    }
    return values;
  }
blanks:
  - id: b1
    answer: '!stack.isEmpty()'
    explanation: >-
      Even when `node` is `null`, the stack may hold ancestors that have not been visited.
  - id: b2
    answer: 'node.left'
    explanation: >-
      The whole left subtree comes before the current node, so the loop descends there first.
  - id: b3
    answer: 'stack.pop()'
    explanation: >-
      The node pushed last is the one whose left subtree is finished, and removing it prevents a
      second visit.
  - id: b4
    answer: 'node.right'
    explanation: Once a node and its left subtree are visited, its own right subtree comes next.
distractors:
  - 'stack.isEmpty()'
  - 'stack.peek()'
  - 'stack.removeLast()'
  - 'root.right'
approach:
  question: What would the call stack hold if you wrote this recursively?
  concept: >-
    A node cannot be visited until its left subtree is done, so an explicit stack stores it until
    then. Each of the n nodes is pushed and popped once, and the stack holds at most one node per
    level of a tree of height h.
  steps:
    - Follow left children, pushing each node onto the stack.
    - Pop a node and output its value.
    - Move to its right child and repeat.
    - Stop when there is no current node and the stack is empty.
  timeComplexity: O(n)
  spaceComplexity: O(h)
tests:
  - input: { root: [5, 8, 2, 1, 7] }
    expected: [1, 8, 7, 5, 2]
    example: true
    trace: true
  - input: { root: [] }
    expected: []
  - input: { root: [4] }
    expected: [4]
  - input: { root: [3, 2, null, 1] }
    expected: [1, 2, 3]
  - input: { root: [1, null, 2, null, 3] }
    expected: [1, 2, 3]
  - input: { root: [4, 2, 6, 1, 3, 5, 7] }
    expected: [1, 2, 3, 4, 5, 6, 7]
  - input: { root: [1, 2, null, null, 3, 4] }
    expected: [2, 4, 3, 1]
  - input: { root: [2, 2, 1, null, 1] }
    expected: [2, 1, 2, 1]
  - input: { root: [0, -3, -1, null, null, -8] }
    expected: [-3, 0, -8, -1]
