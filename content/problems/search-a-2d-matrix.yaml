statement: >-
  Read row by row, the values of the non-empty `matrix` never decrease. Decide in logarithmic time
  whether `target` is one of them.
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
    explanation: Numbering the cells from zero gives the bottom right corner this index.
  - id: b2
    answer: 'low <= high'
    explanation: A range narrowed to a single cell may still hold the target.
  - id: b3
    answer: 'mid / cols'
    explanation: Dividing by the row width counts the complete rows that come before this cell.
  - id: b4
    answer: 'mid % cols'
    explanation: What those complete rows leave over is the offset within the next one.
  - id: b5
    answer: 'value < target'
    explanation: A probe that falls short rules out itself and every cell before it.
distractors:
  - 'rows * cols'
  - 'low < high'
  - 'mid / rows'
  - 'mid % rows'
  - 'value > target'
approach:
  question: What would you have if the rows were laid end to end?
  concept: >-
    The grid is one sorted array cut into equal pieces. Binary search can run over that imaginary
    array directly, since a quotient and a remainder locate any of its cells in the grid.
  steps:
    - Number the cells in reading order.
    - Convert the middle number of the range to a row and a column.
    - Compare that cell with the target and drop the impossible half.
    - Give up when the range is empty.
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
