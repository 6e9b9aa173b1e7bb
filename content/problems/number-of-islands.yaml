statement: >-
  On a map of at least one cell, the character `'1'` is land and `'0'` is
  water. Land cells that share a side belong to the same island; touching at a
  corner is not enough. Count the islands. You may overwrite `grid`.
code: |
  int numIslands(char[][] grid) {
    int rows = grid.length;
    int cols = grid[0].length;
    int count = 0;
    for (int r = 0; r < rows; r++) {
      for (int c = 0; c < cols; c++) {
        if ({{b1}}) {
          count++;
          clearLand(grid, r, c);
        }
      }
    }
    return count;
  }

  void clearLand(
      char[][] grid, int row, int col) {
    if (row < 0 || col < 0
        || {{b2}}
        || col >= grid[0].length
        || grid[row][col] == '0') {
      return;
    }
    {{b3}};
    clearLand(grid, row + 1, col);
    clearLand(grid, row, col + 1);
    clearLand(grid, row - 1, col);
    clearLand(grid, {{b4}});
  }
blanks:
  - id: b1
    answer: "grid[r][c] == '1'"
    explanation: Land that survived every earlier search starts a new island, and it is stored as a character, not a number.
  - id: b2
    answer: 'row >= grid.length'
    explanation: A step down from the bottom edge lands on an index equal to the height.
  - id: b3
    answer: "grid[row][col] = '0'"
    explanation: The guard recognizes only the water character, so that is what a visited cell must become.
  - id: b4
    answer: 'row, col - 1'
    explanation: An island can bend back to the left of the cell where the scan first met it.
distractors:
  - 'grid[r][c] == 1'
  - 'row > grid.length'
  - 'grid[row][col] = 0'
  - 'row - 1, col - 1'
  - 'col - 1, row'
approach:
  question: Having counted an island at one cell, how do you keep its other cells from counting?
  concept: >-
    Each island is a connected component, and a single search from any of its
    cells covers all of it. Erasing cells along the way makes the number of
    searches equal to the number of islands.
  steps:
    - Scan the map in reading order.
    - Add one to the tally on meeting land.
    - Turn that cell into water, along with all land joined to it by a side.
    - Resume the scan where it paused.
  timeComplexity: O(m · n)
  spaceComplexity: O(m · n)
tests:
  - input: { grid: ['110', '001'] }
    expected: 2
    example: true
    trace: true
  - input: { grid: ['0'] }
    expected: 0
  - input: { grid: ['1'] }
    expected: 1
  - input: { grid: ['01', '11'] }
    expected: 1
  - input: { grid: ['10101'] }
    expected: 3
  - input: { grid: ['1', '1', '0', '1'] }
    expected: 2
  - input: { grid: ['101', '111'] }
    expected: 1
  - input: { grid: ['101', '010', '101'] }
    expected: 5
  - input: { grid: ['111', '101', '111'] }
    expected: 1
  - input: { grid: ['0001', '1101', '0001', '0111'] }
    expected: 2
trace:
  indexes:
    grid: [[r, c], [row, col]]
