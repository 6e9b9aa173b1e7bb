statement: >-
  Without using recursion, collect the values of a binary tree **in order**: first the left subtree,
  then the node itself, then the right subtree. An empty tree gives an empty list.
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
      Falling off a branch is not the end while postponed ancestors still await their visit.
  - id: b2
    answer: 'node.left'
    explanation: >-
      Everything on this side precedes the current value, so the descent goes there first.
  - id: b3
    answer: 'stack.pop()'
    explanation: >-
      The ancestor postponed most recently is the one whose left subtree has just been finished.
  - id: b4
    answer: 'node.right'
    explanation: After a visit, the only unexplored part of that subtree is its other branch.
distractors:
  - 'stack.isEmpty()'
  - 'stack.peek()'
  - 'stack.removeLast()'
  - 'root.right'
approach:
  question: What would the call stack be remembering if you wrote this recursively?
  concept: >-
    On the way down you pass nodes that cannot be reported until their left subtrees are done. An
    explicit stack holds these postponed nodes, at most one per level of a tree of height h, and
    hands them back deepest first.
  steps:
    - Slide down the left edge, saving each node you pass.
    - Take back the latest saved node and output its value.
    - Cross into its right subtree and slide again.
    - Quit when there is neither a current node nor a saved one.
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
