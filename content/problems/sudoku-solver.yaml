statement: >-
  Replace each `.` on the 9 by 9 `board` with a digit so that every row, column and 3 by 3 box
  contains 1 through 9. The puzzle has a unique solution.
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
    explanation: Number 80 is the bottom right square and may itself be empty, so success lies one beyond it.
  - id: b2
    answer: "board[row][col] = '.'"
    explanation: A failed guess has to look empty again, or later attempts will mistake it for a clue.
  - id: b3
    answer: 'row / 3 * 3'
    explanation: Truncating and scaling back up rounds the row down to 0, 3 or 6.
  - id: b4
    answer: 'col / 3 * 3'
    explanation: Each whole box to the left of this one accounts for three columns.
  - id: b5
    answer: 'top + i / 3'
    explanation: Dropping a row after every third step, while the column cycles, covers all nine squares of the box.
distractors: ['cell >= 80', "board[row][col] = '0'", 'row / 3', 'col % 3 * 3', 'top + i % 3']
approach:
  question: A digit can be legal now and still be wrong, so how do you recover?
  concept: >-
    Treat each digit as a guess and let the rest of the puzzle judge it. A square with no legal digit
    sends failure back to the latest guess, which is erased and replaced. For e empty squares, the
    search is e guesses deep.
  steps:
    - Scan to the next empty square; if there is none, the puzzle is solved.
    - Write in a digit that its row, column and box lack.
    - Attempt the rest of the board, stopping at the first success.
    - Erase the digit after a failure and try a higher one.
    - Signal a dead end when all nine have failed.
  timeComplexity: O(9ᵉ)
  spaceComplexity: O(e)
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
