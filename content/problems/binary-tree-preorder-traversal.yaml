statement: >-
  Return the **preorder** traversal of a possibly empty binary tree, using a loop instead of
  recursion: node, left subtree, right subtree. Each `TreeNode` holds `val` and the children `left`
  and `right`. The input is shown level by level, where `null` marks a missing child.
code: |
  List<Integer> preorderTraversal(
      TreeNode root) {
    List<Integer> values =
        new ArrayList<>();
    Deque<TreeNode> stack =
        new ArrayDeque<>();
    pushNode(stack, root);
    while (!stack.isEmpty()) {
      TreeNode node = {{b1}};
      values.add(node.val);
      pushNode(stack, {{b2}});
      pushNode(stack, {{b3}});
    }
    return values;
  }

  void pushNode(Deque<TreeNode> stack,
      TreeNode node) {
    if (node != null) {
      stack.push(node);
    }
  }
blanks:
  - id: b1
    answer: 'stack.pop()'
    explanation: >-
      Removing the newest node continues depth first, whereas removing the oldest would traverse
      level by level.
  - id: b2
    answer: 'node.right'
    explanation: >-
      A stack is last in, first out, so the right child is pushed first to be visited last.
  - id: b3
    answer: 'node.left'
    explanation: The left child is pushed last, so it is popped before its sibling.
distractors:
  - 'stack.removeLast()'
  - 'stack.peek()'
  - 'root.left'
  - 'root.right'
approach:
  question: In what order must two children go onto a stack for the left one to come off first?
  concept: >-
    Preorder outputs a node as soon as it is reached, so the stack only holds the roots of unvisited
    subtrees. A stack reverses order, so children are pushed in the opposite order to their visits.
    All n nodes are popped once, and the stack size is bounded by the tree height h.
  steps:
    - Push the root unless the tree is empty.
    - Pop the top node and append its value to the result.
    - Push its right child and then its left child, skipping missing ones.
    - Repeat until no node is left on the stack.
  timeComplexity: O(n)
  spaceComplexity: O(h)
tests:
  - input: { root: [6, 3, 9, 1, 4] }
    expected: [6, 3, 1, 4, 9]
    example: true
    trace: true
  - input: { root: [] }
    expected: []
  - input: { root: [2] }
    expected: [2]
  - input: { root: [7, 5, null, 3] }
    expected: [7, 5, 3]
  - input: { root: [1, null, 4, null, 8] }
    expected: [1, 4, 8]
  - input: { root: [1, 2, 3, 4, 5, 6, 7] }
    expected: [1, 2, 4, 5, 3, 6, 7]
  - input: { root: [5, null, 2, 9, null, null, 1] }
    expected: [5, 2, 9, 1]
  - input: { root: [3, 3, 1, 1] }
    expected: [3, 3, 1, 1]
  - input: { root: [-2, 0, -5, null, -7] }
    expected: [-2, 0, -7, -5]
