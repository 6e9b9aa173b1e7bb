statement: >-
  Each cell of a non-empty rectangular `grid` is empty (`0`), a fresh orange (`1`) or a rotten
  orange (`2`). Every minute, fresh oranges horizontally or vertically adjacent to a rotten one
  become rotten. Return the minutes until no fresh orange remains, or `-1` if that never happens.
code: |
  int[][] directions = {
    {1, 0}, {-1, 0}, {0, 1}, {0, -1}
  };

  int orangesRotting(int[][] grid) {
    int m = grid.length;
    int n = grid[0].length;
    Queue<int[]> queue =
        new ArrayDeque<>();
    int fresh = 0;
    for (int r = 0; r < m; r++) {
      for (int c = 0; c < n; c++) {
        if (grid[r][c] == 1) fresh++;
        if (grid[r][c] == 2) {
          queue.offer(new int[] {r, c});
        }
      }
    }
    int minutes = 0;
    while (!queue.isEmpty()
        && {{b1}}) {
      int size = queue.size();
      for (int i = 0; {{b2}}; i++) {
        int[] cell = queue.poll();
        for (int[] dir : directions) {
          int r = cell[0] + dir[0];
          int c = cell[1] + dir[1];
          if (r < 0 || r >= m) continue;
          if (c < 0 || c >= n) continue;
          if ({{b3}}) {
            continue;
          }
          grid[r][c] = 2;
          {{b4}};
          queue.offer(new int[] {r, c});
        }
      }
      minutes++;
    }
    return {{b5}} ? minutes : -1;
  }
blanks:
  - id: b1
    answer: 'fresh > 0'
    explanation: >-
      The last oranges to rot are still in the queue, and processing them would count one minute too
      many.
  - id: b2
    answer: 'i < size'
    explanation: >-
      One minute covers only the oranges queued when it began, and the queue's size changes during
      the loop.
  - id: b3
    answer: 'grid[r][c] != 1'
    explanation: Only a fresh orange can rot, so empty cells must be skipped as well as rotten ones.
  - id: b4
    answer: 'fresh--'
    explanation: >-
      One fresh orange has just rotted, whereas time advances once per level and not per orange.
  - id: b5
    answer: 'fresh == 0'
    explanation: >-
      A fresh orange that remains after the search is unreachable, and the queue may be non-empty
      even on success.
distractors:
  - 'fresh >= 0'
  - 'i < queue.size()'
  - 'grid[r][c] == 2'
  - 'minutes++'
  - 'queue.isEmpty()'
approach:
  question: How do you search from several starting cells at the same time?
  concept: >-
    An orange rots after as many minutes as its shortest path from a rotten one. Multi-source
    breadth-first search visits cells in that order, one level per minute. In a grid of m rows and n
    columns, each cell is enqueued at most once.
  steps:
    - Enqueue all rotten oranges and count the fresh ones.
    - For each orange of the current level, mark its fresh neighbors rotten and enqueue them.
    - Add one minute per level.
    - Stop when no fresh orange remains or the queue is empty.
    - Return the minutes, or -1 if a fresh orange remains.
  timeComplexity: O(m · n)
  spaceComplexity: O(m · n)
tests:
  - input: { grid: [[2, 1], [0, 1]] }
    expected: 2
    example: true
    trace: true
  - input: { grid: [[2, 0, 1]] }
    expected: -1
    example: true
  - input: { grid: [[0]] }
    expected: 0
  - input: { grid: [[1]] }
    expected: -1
  - input: { grid: [[2]] }
    expected: 0
  - input: { grid: [[1, 2, 1]] }
    expected: 1
  - input: { grid: [[2, 1, 1, 2]] }
    expected: 1
  - input: { grid: [[1], [1], [2]] }
    expected: 2
  - input: { grid: [[2, 0], [0, 1]] }
    expected: -1
  - input: { grid: [[1, 1, 1], [1, 2, 1], [1, 1, 1]] }
    expected: 2
  - input: { grid: [[2, 0, 1], [1, 1, 1]] }
    expected: 4
trace:
  indexes:
    grid: [[r, c]]
