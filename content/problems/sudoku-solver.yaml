statement: >-
  Fill the 9 by 9 `board` **in place** so that every row, column and 3 by 3 box contains each of the
  characters `1` to `9` once. A `.` marks an empty cell, and there is exactly one solution. Examples
  show each row as a string.
code: |
  void solveSudoku(char[][] board) {
    fillCells(board, 0);
  }

  boolean fillCells(
      char[][] board, int cell) {
    while (cell < 81 &&
        board[cell / 9][cell % 9]
            != '.') {
      cell++;
    }
    if ({{b1}}) return true;
    int row = cell / 9, col = cell % 9;
    for (char c = '1'; c <= '9'; c++) {
      if (isLegal(board, row, col, c)) {
        board[row][col] = c;
        if (fillCells(board, cell + 1)) {
          return true;
        }
        {{b2}};
      }
    }
    return false;
  }

  boolean isLegal(char[][] board,
      int row, int col, char c) {
    int top = {{b3}};
    int left = {{b4}};
    for (int i = 0; i < 9; i++) {
      int boxRow = {{b5}};
      int boxCol = left + i % 3;
      if (board[row][i] == c
          || board[i][col] == c
          || board[boxRow][boxCol] == c) {
        return false;
      }
    }
    return true;
  }
blanks:
  - id: b1
    answer: 'cell == 81'
    explanation: >-
      Cell 80 is the last cell and may itself be empty, so the board is solved only after it.
  - id: b2
    answer: "board[row][col] = '.'"
    explanation: >-
      Backtracking must restore `.`, because the scan treats any other character as a filled cell.
  - id: b3
    answer: 'row / 3 * 3'
    explanation: >-
      Integer division gives the box row, and multiplying by 3 converts it to that box's first row:
      0, 3 or 6.
  - id: b4
    answer: 'col / 3 * 3'
    explanation: >-
      The box's first column is `col` rounded down to a multiple of 3; the remainder is only the
      offset inside the box.
  - id: b5
    answer: 'top + i / 3'
    explanation: >-
      The column uses the remainder of `i`, so the row must use the quotient to cover all nine cells
      of the box.
distractors: ['cell >= 80', "board[row][col] = '0'", 'row / 3', 'col % 3 * 3', 'top + i % 3']
approach:
  question: A digit can be legal now and still be wrong, so how do you recover?
  concept: >-
    Backtracking tries a legal digit and solves the rest recursively. When a cell has no legal
    digit, the most recent choice is undone and the next digit is tried. With k empty cells, the
    recursion is k levels deep, with at most 9 choices per level.
  steps:
    - Find the next empty cell; if there is none, the puzzle is solved.
    - Write a digit that is not yet in its row, column or box.
    - Recurse on the rest of the board, stopping at the first success.
    - After a failure, clear the cell and try the next digit.
    - Return false when all nine digits have failed.
  timeComplexity: O(9^k)
  spaceComplexity: O(k)
judge:
  resultParameter: board
tests:
  - input:
      board:
        - '379.64518'
        - '86539.742'
        - '241758369'
        - '953476821'
        - '186923475'
        - '724815936'
        - '592147683'
        - '637582194'
        - '418639257'
    expected:
      - '379264518'
      - '865391742'
      - '241758369'
      - '953476821'
      - '186923475'
      - '724815936'
      - '592147683'
      - '637582194'
      - '418639257'
    example: true
    trace: true
  - input:
      board:
        - '293568714'
        - '746321598'
        - '518947362'
        - '374286951'
        - '621459873'
        - '859713426'
        - '187635249'
        - '435192687'
        - '96287413.'
    expected:
      - '293568714'
      - '746321598'
      - '518947362'
      - '374286951'
      - '621459873'
      - '859713426'
      - '187635249'
      - '435192687'
      - '962874135'
  - input:
      board:
        - '.21367458'
        - '456298371'
        - '387415692'
        - '892731564'
        - '513946287'
        - '764852913'
        - '175624839'
        - '649183725'
        - '238579146'
    expected:
      - '921367458'
      - '456298371'
      - '387415692'
      - '892731564'
      - '513946287'
      - '764852913'
      - '175624839'
      - '649183725'
      - '238579146'
  - input:
      board:
        - '35.678421'
        - '41735268.'
        - '86241.753'
        - '1485.7362'
        - '.26143875'
        - '5738261.4'
        - '681.35247'
        - '2.4761538'
        - '735284.16'
    expected:
      - '359678421'
      - '417352689'
      - '862419753'
      - '148597362'
      - '926143875'
      - '573826194'
      - '681935247'
      - '294761538'
      - '735284916'
  - input:
      board:
        - '246135897'
        - '987426135'
        - '351798462'
        - '472351986'
        - '.........'
        - '895642371'
        - '534287619'
        - '769513248'
        - '128964753'
    expected:
      - '246135897'
      - '987426135'
      - '351798462'
      - '472351986'
      - '613879524'
      - '895642371'
      - '534287619'
      - '769513248'
      - '128964753'
  - input:
      board:
        - '8.3961574'
        - '.54.27.31'
        - '.17453829'
        - '389675142'
        - '546219783'
        - '172384956'
        - '235198467'
        - '498736215'
        - '761542398'
    expected:
      - '823961574'
      - '954827631'
      - '617453829'
      - '389675142'
      - '546219783'
      - '172384956'
      - '235198467'
      - '498736215'
      - '761542398'
  - input:
      board:
        - '281637459'
        - '7.42.56.3'
        - '..6.1..28'
        - '9...281.6'
        - '127364985'
        - '568971234'
        - '639152847'
        - '815746392'
        - '472893561'
    expected:
      - '281637459'
      - '794285613'
      - '356419728'
      - '943528176'
      - '127364985'
      - '568971234'
      - '639152847'
      - '815746392'
      - '472893561'
  - input:
      board:
        - '..28.4639'
        - '.7621..54'
        - '.....9.12'
        - '79.1.6245'
        - '6.1..5378'
        - '..4327..6'
        - '.69.5.483'
        - '.85631927'
        - '2..948.61'
    expected:
      - '512874639'
      - '976213854'
      - '348569712'
      - '793186245'
      - '621495378'
      - '854327196'
      - '169752483'
      - '485631927'
      - '237948561'
trace:
  indexes: { board: [[row, col], [boxRow, boxCol]] }
