statement: >-
  A courier crosses a grid of `m` rows and `n` columns, from the top-left cell
  to the bottom-right, moving only right or down. Compute the number of
  possible routes. Both sizes are at least 1, and the result will not overflow
  an `int`.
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
    explanation: Heading straight right is the sole route to any cell of the top row.
  - id: b2
    answer: 'r < m'
    explanation: The array is rewritten once for each row below the top.
  - id: b3
    answer: 'paths[c - 1]'
    explanation: The cell still holds the routes from above, and lacks only those entering from the left.
  - id: b4
    answer: 'paths[n - 1]'
    explanation: By now the array describes the bottom row, and the goal is its rightmost cell.
distractors:
  - 'paths[0] = 1'
  - 'r < n'
  - 'r < m - 1'
  - 'paths[c - 1] + 1'
  - 'paths[m - 1]'
approach:
  question: From which cells can the courier have just arrived?
  concept: >-
    A route enters a cell from above or from the left, never both, so the two
    counts simply add. Rows further up are not consulted again, and a single
    array can be overwritten as you descend.
  steps:
    - Give each cell along the top edge one route.
    - Move down a row, leaving the first column as it is.
    - Sweep rightward, increasing every count by its left neighbor's.
    - Take the count in the corner where the last sweep ends.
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
