statement: >-
  In a non-empty rectangular `grid`, the character `'1'` is land and `'0'` is water. Return the
  number of **islands**: groups of land cells connected horizontally or vertically, not diagonally.
  You may modify `grid`. The example shows each row as a string.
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
    explanation: >-
      Land that no earlier search cleared starts a new island, and it is the character `'1'`, not
      the number 1.
  - id: b2
    answer: 'row >= grid.length'
    explanation: >-
      The last valid row index is `grid.length - 1`, so an index equal to the length is already out
      of bounds.
  - id: b3
    answer: "grid[row][col] = '0'"
    explanation: The guard recognizes only the water character, so that is what a visited cell must become.
  - id: b4
    answer: 'row, col - 1'
    explanation: >-
      The other three calls go down, right and up, and an island can also extend to the left.
distractors:
  - 'grid[r][c] == 1'
  - 'row > grid.length'
  - 'grid[row][col] = 0'
  - 'row - 1, col - 1'
  - 'col - 1, row'
approach:
  question: Having counted an island at one cell, how do you keep its other cells from counting?
  concept: >-
    Each island is a connected component, which one depth-first search covers entirely. Clearing
    visited cells makes the number of searches equal the number of islands. With m rows and n
    columns of land, the recursion can be as deep as the cell count.
  steps:
    - Scan the grid row by row.
    - Increment the count at each remaining land cell.
    - Set that cell and all land connected to it to water.
    - Return the count after the last cell.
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
