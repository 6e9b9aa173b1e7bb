statement: >-
  Each cell of a non-empty crate is vacant (`0`), a fresh orange (`1`) or a
  rotten one (`2`). Every minute, rot spreads to the oranges directly above,
  below and beside it. After how many minutes is nothing fresh? Use -1 if an
  orange stays fresh forever.
code: |
  int[][] moves = {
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
        for (int[] move : moves) {
          int r = cell[0] + move[0];
          int c = cell[1] + move[1];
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
    explanation: The last oranges to spoil are still queued, and processing them would add an idle minute.
  - id: b2
    answer: 'i < size'
    explanation: One minute covers only the oranges that were waiting when it began, while the queue keeps changing.
  - id: b3
    answer: 'grid[r][c] != 1'
    explanation: Rot neither crosses a vacant cell nor infects an orange twice.
  - id: b4
    answer: 'fresh--'
    explanation: Updating the count at each infection saves rescanning the crate.
  - id: b5
    answer: 'fresh == 0'
    explanation: Any orange still good when the spread stops is cut off from all rot.
distractors:
  - 'fresh >= 0'
  - 'i < queue.size()'
  - 'grid[r][c] == 2'
  - 'minutes++'
  - 'queue.isEmpty()'
approach:
  question: How do you simulate several outbreaks advancing at the same pace?
  concept: >-
    An orange spoils at its distance from the nearest rotten one. Breadth-first
    search seeded with all sources at once visits cells by exactly that
    distance, so each level of the search is one tick of the clock.
  steps:
    - Survey the crate, queueing rotten oranges and counting good ones.
    - Let the current batch infect its neighbors, which form the next batch.
    - Advance the clock once per batch.
    - Halt when there is nothing left to infect, or no way to reach it.
    - Trust the clock only if no good orange survived.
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
