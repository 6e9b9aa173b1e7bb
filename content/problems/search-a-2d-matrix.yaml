statement: >-
  `matrix` has `m` rows and `n` columns, each from 1 to 1,000. Every row is sorted ascending, and no
  row starts with a value smaller than the end of the previous row. Return whether it contains
  `target`, in logarithmic time.
code: |
  boolean searchMatrix(
      int[][] matrix, int target) {
    int rows = matrix.length;
    int cols = matrix[0].length;
    int low = 0;
    int high = {{b1}};
    while ({{b2}}) {
      int mid = low + (high - low) / 2;
      int row = {{b3}};
      int col = {{b4}};
      int value = matrix[row][col];
      if (value == target) {
        return true;
      } else if ({{b5}}) {
        low = mid + 1;
      } else {
        high = mid - 1;
      }
    }
    return false;
  }
blanks:
  - id: b1
    answer: 'rows * cols - 1'
    explanation: >-
      `high` is inclusive, and the last index is one less than the number of cells.
  - id: b2
    answer: 'low <= high'
    explanation: A range narrowed to a single cell may still hold the target.
  - id: b3
    answer: 'mid / cols'
    explanation: Dividing by the row width counts the complete rows that come before this cell.
  - id: b4
    answer: 'mid % cols'
    explanation: The remainder after dividing by the row width is the offset within the row.
  - id: b5
    answer: 'value < target'
    explanation: >-
      If the middle value is too small, so is every value before it, and the search continues to the
      right.
distractors:
  - 'rows * cols'
  - 'low < high'
  - 'mid / rows'
  - 'mid % rows'
  - 'value > target'
approach:
  question: What would you have if the rows were laid end to end?
  concept: >-
    Read row by row, the matrix is one sorted array. Binary search can run over the indices of that
    array without building it, since a quotient and a remainder convert an index to a row and a
    column.
  steps:
    - Index the cells in row-major order.
    - Convert the middle index of the range to a row and a column.
    - Compare that cell with the target and discard the half that cannot contain it.
    - Return false when the range is empty.
  timeComplexity: O(log(m · n))
  spaceComplexity: O(1)
tests:
  - input: { matrix: [[2, 4, 7], [9, 12, 15]], target: 9 }
    expected: true
    example: true
    trace: true
  - input: { matrix: [[5]], target: 5 }
    expected: true
  - input: { matrix: [[5]], target: 8 }
    expected: false
  - input: { matrix: [[1, 3, 6]], target: 6 }
    expected: true
  - input: { matrix: [[1], [3], [6]], target: 1 }
    expected: true
  - input: { matrix: [[2, 4], [6, 8]], target: 5 }
    expected: false
  - input: { matrix: [[2, 4], [6, 8]], target: 0 }
    expected: false
  - input: { matrix: [[-9, -4], [-4, 0], [3, 3]], target: 0 }
    expected: true
  - input: { matrix: [[2, 4, 7], [9, 12, 15]], target: 15 }
    expected: true
trace:
  indexes:
    matrix: [[row, col]]
