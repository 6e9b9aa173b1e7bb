statement: >-
  The `n` by `n` array `matrix` stores an image, one inner array per row. Rotate the image 90
  degrees **clockwise**, in place, without allocating a second matrix.
code: |
  void rotate(int[][] matrix) {
    int n = matrix.length;
    for (int i = 0; i < n; i++) {
      for (int j = {{b1}}; j < n; j++) {
        int saved = matrix[i][j];
        matrix[i][j] = matrix[j][i];
        {{b2}};
      }
    }
    for (int[] row : matrix) {
      for (int j = 0; {{b3}}; j++) {
        int mirror = {{b4}};
        int saved = row[j];
        row[j] = row[mirror];
        row[mirror] = saved;
      }
    }
  }
blanks:
  - id: b1
    answer: 'i + 1'
    explanation: >-
      Staying above the diagonal swaps each pair once, whereas a full row would swap it back again.
  - id: b2
    answer: 'matrix[j][i] = saved'
    explanation: >-
      `matrix[i][j]` was just overwritten, so its saved value goes to the transposed position to
      complete the swap.
  - id: b3
    answer: 'j < n / 2'
    explanation: >-
      Each swap moves two elements, so stop before the midpoint; one more iteration would undo a
      swap when `n` is even.
  - id: b4
    answer: 'n - 1 - j'
    explanation: >-
      The last index is `n - 1`, and the mirror of column `j` lies `j` positions before it.
distractors:
  - '0'
  - 'matrix[i][j] = saved'
  - 'j <= n / 2'
  - 'n - j'
approach:
  question: Can two simple reflections add up to one rotation?
  concept: >-
    A clockwise rotation makes the top row the rightmost column. Transposing makes it the leftmost
    column, and reversing each row then moves it to the right. Both operations need only swaps.
  steps:
    - Visit every cell above the main diagonal.
    - Swap it with its reflection below the diagonal.
    - Then reverse each row from the ends inward.
  timeComplexity: O(n²)
  spaceComplexity: O(1)
judge:
  resultParameter: matrix
tests:
  - input: { matrix: [[1, 2], [3, 4]] }
    expected: [[3, 1], [4, 2]]
    example: true
  - input: { matrix: [[9, 8, 7], [6, 5, 4], [3, 2, 1]] }
    expected: [[3, 6, 9], [2, 5, 8], [1, 4, 7]]
    trace: true
  - input: { matrix: [[6]] }
    expected: [[6]]
  - input: { matrix: [[5, 5], [5, 5]] }
    expected: [[5, 5], [5, 5]]
  - input: { matrix: [[-1, 0], [7, -8]] }
    expected: [[7, -1], [-8, 0]]
  - input: { matrix: [[1, 0, 0], [0, 1, 0], [0, 0, 1]] }
    expected: [[0, 0, 1], [0, 1, 0], [1, 0, 0]]
  - input: { matrix: [[1, 1, 1], [2, 2, 2], [3, 3, 3]] }
    expected: [[3, 2, 1], [3, 2, 1], [3, 2, 1]]
  - input: { matrix: [[0, 1, 2, 3], [4, 5, 6, 7], [8, 9, 10, 11], [12, 13, 14, 15]] }
    expected: [[12, 8, 4, 0], [13, 9, 5, 1], [14, 10, 6, 2], [15, 11, 7, 3]]
trace:
  indexes:
    matrix: [[i, j]]
    row: [j, mirror]
