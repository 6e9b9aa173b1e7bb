statement: >-
  Return the **level order** traversal of a binary tree: one list of values per level, from top to
  bottom, each from left to right. An empty tree has no levels. The input is written in the same
  order, with `null` for a missing child.
code: |
  List<List<Integer>> levelOrder(
      TreeNode root) {
    List<List<Integer>> levels =
        new ArrayList<>();
    Deque<TreeNode> queue =
        new ArrayDeque<>();
    if (root != null) {
      queue.addLast(root);
    }
    while (!queue.isEmpty()) {
      int size = {{b1}};
      List<Integer> level =
          new ArrayList<>();
      for (int i = 0; {{b2}}; i++) {
        TreeNode node =
            {{b3}};
        level.add(node.val);
        if (node.left != null) {
          queue.addLast(node.left);
        }
        if (node.right != null) {
          queue.addLast(node.right);
        }
      }
      {{b4}};
    }
    return levels;
  }
blanks:
  - id: b1
    answer: 'queue.size()'
    explanation: >-
      At this point the queue holds exactly the nodes of one level, which may not be a full level.
  - id: b2
    answer: 'i < size'
    explanation: >-
      The bound must be the size saved before the loop, because polling nodes and adding children
      changes the queue's size.
  - id: b3
    answer: 'queue.pollFirst()'
    explanation: >-
      Children are added at the back, so polling the front processes each level from left to right
      before the next one.
  - id: b4
    answer: 'levels.add(level)'
    explanation: Levels are completed from the top down, so each is appended after the previous one.
distractors:
  - '1 << levels.size()'
  - 'i < queue.size()'
  - 'i <= size'
  - 'queue.pollLast()'
  - 'levels.add(0, level)'
approach:
  question: In a queue that keeps growing, where does one level stop and the next begin?
  concept: >-
    Breadth-first search enqueues children behind the remaining nodes of the current level, so the
    queue's length before a level starts is that level's node count. Each of the n nodes is enqueued
    once, and one level can hold about half of them.
  steps:
    - Enqueue the root, if there is one.
    - Save the number of nodes now in the queue.
    - Dequeue that many nodes into a new list, enqueueing their children.
    - Append the list to the result, and repeat until the queue is empty.
  timeComplexity: O(n)
  spaceComplexity: O(n)
tests:
  - input: { root: [7, 4, 9, 2, null, null, 5] }
    expected: [[7], [4, 9], [2, 5]]
    example: true
    trace: true
  - input: { root: [] }
    expected: []
  - input: { root: [6] }
    expected: [[6]]
  - input: { root: [1, 2, 3] }
    expected: [[1], [2, 3]]
  - input: { root: [3, 2, null, 1] }
    expected: [[3], [2], [1]]
  - input: { root: [1, null, 2, null, 3] }
    expected: [[1], [2], [3]]
  - input: { root: [1, 2, 3, 4, 5, 6, 7] }
    expected: [[1], [2, 3], [4, 5, 6, 7]]
  - input: { root: [5, 5, 5, null, 5, 5] }
    expected: [[5], [5, 5], [5, 5]]
  - input: { root: [0, -1, -2, -3, null, null, -4, null, -5] }
    expected: [[0], [-1, -2], [-3, -4], [-5]]
