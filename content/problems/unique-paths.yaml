statement: >-
  Return the number of distinct paths from the top-left to the bottom-right cell of a grid with `m`
  rows and `n` columns, moving only right or down. Both dimensions are at least 1, and the result
  fits in an `int`.
code: |
  int uniquePaths(int m, int n) {
    // Routes to each cell of one row.
    int[] paths = new int[n];
    {{b1}};
    for (int r = 1; {{b2}}; r++) {
      for (int c = 1; c < n; c++) {
        paths[c] += {{b3}};
      }
    }
    return {{b4}};
  }
blanks:
  - id: b1
    answer: 'Arrays.fill(paths, 1)'
    explanation: >-
      The array starts as the top row, where every cell has exactly one path, moving only right.
  - id: b2
    answer: 'r < m'
    explanation: Row 0 is already filled, so the loop computes rows 1 to `m - 1`.
  - id: b3
    answer: 'paths[c - 1]'
    explanation: >-
      `paths[c]` still holds the count from the cell above, so only the count from the left is
      added.
  - id: b4
    answer: 'paths[n - 1]'
    explanation: >-
      The array now holds the bottom row, and the destination is the last of its `n` columns.
distractors:
  - 'paths[0] = 1'
  - 'r < n'
  - 'r < m - 1'
  - 'paths[c - 1] + 1'
  - 'paths[m - 1]'
approach:
  question: From which cells can a path enter a given cell?
  concept: >-
    A path enters a cell either from above or from the left, so the two counts add. Each of the m
    rows depends only on the previous one, so a single array of n counts can be updated in place.
  steps:
    - Give each cell of the top row one path.
    - Move down a row, leaving the first column as it is.
    - From left to right, increase every count by its left neighbor's.
    - Return the last count of the bottom row.
  timeComplexity: O(m · n)
  spaceComplexity: O(n)
tests:
  - input: { m: 3, n: 4 }
    expected: 10
    example: true
    trace: true
  - input: { m: 2, n: 2 }
    expected: 2
    example: true
  - input: { m: 1, n: 1 }
    expected: 1
  - input: { m: 1, n: 5 }
    expected: 1
  - input: { m: 6, n: 1 }
    expected: 1
  - input: { m: 4, n: 2 }
    expected: 4
  - input: { m: 5, n: 5 }
    expected: 70
  - input: { m: 17, n: 18 }
    expected: 1166803110
trace:
  indexes:
    paths: [c]
