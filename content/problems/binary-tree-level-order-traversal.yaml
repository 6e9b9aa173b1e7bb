statement: >-
  Group the values of a binary tree by their distance from `root`. The groups go from the top down,
  and each reads left to right. If `root` is `null`, there are no groups.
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
    explanation: Between rounds the queue holds one whole level and nothing else.
  - id: b2
    answer: 'i < size'
    explanation: >-
      The bound has to be the earlier snapshot, because children change the live length during the
      loop.
  - id: b3
    answer: 'queue.pollFirst()'
    explanation: >-
      Leaving by the end opposite to the entrance serves parents before any of their children.
  - id: b4
    answer: 'levels.add(level)'
    explanation: Rows are completed from the top down, so each belongs after the previous one.
distractors:
  - '1 << levels.size()'
  - 'i < queue.size()'
  - 'i <= size'
  - 'queue.pollLast()'
  - 'levels.add(0, level)'
approach:
  question: In a queue that keeps growing, where does one level stop and the next begin?
  concept: >-
    Breadth-first search lines children up behind all the remaining nodes of the current row.
    Counting the line before touching it therefore marks the boundary between two rows.
  steps:
    - Line up the root, if there is one.
    - Count how many nodes are in line right now.
    - Serve exactly that many into a fresh row, sending their children to the back.
    - File the row and repeat until the line is gone.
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
