statement: >-
  One edit inserts a letter, deletes a letter or replaces a letter with
  another. Work out the fewest edits that turn `word1` into `word2`. Either
  word can be empty.
code: |
  int minDistance(
      String word1, String word2) {
    int m = word1.length();
    int n = word2.length();
    // Row i, cell j: edits between the
    // prefixes of lengths i and j.
    int[] prev = new int[n + 1];
    for (int j = 0; j <= n; j++) {
      {{b1}};
    }
    for (int i = 1; i <= m; i++) {
      int[] curr = new int[n + 1];
      {{b2}};
      char a = word1.charAt(i - 1);
      for (int j = 1; j <= n; j++) {
        char b = word2.charAt(j - 1);
        int replace = {{b3}};
        if ({{b4}}) replace++;
        int insert = {{b5}} + 1;
        int delete = prev[j] + 1;
        curr[j] = Math.min(replace,
            Math.min(insert, delete));
      }
      prev = curr;
    }
    return prev[n];
  }
blanks:
  - id: b1
    answer: 'prev[j] = j'
    explanation: Starting from nothing, every letter of the target prefix takes an insertion.
  - id: b2
    answer: 'curr[0] = i'
    explanation: Reaching an empty target means deleting all the letters read so far.
  - id: b3
    answer: 'prev[j - 1]'
    explanation: Aligning the two current letters leaves the prefixes before them, one row up and one cell back.
  - id: b4
    answer: 'a != b'
    explanation: Letters that already agree line up free of charge.
  - id: b5
    answer: 'curr[j - 1]'
    explanation: An insertion supplies a target letter without using one from `word1`, so it stays in this row.
distractors:
  - 'prev[j] = 0'
  - 'curr[0] = 1'
  - 'prev[j]'
  - 'a == b'
approach:
  question: What could the very last edit of an optimal sequence be?
  concept: >-
    Working left to right, the closing move is an insertion, a deletion or an
    alignment of two letters, and each leaves a smaller conversion behind. All
    three live in the current row of the table or the one above, so two rows
    suffice.
  steps:
    - Price each target prefix as if built from an empty word.
    - Open a fresh row for every source letter, beginning with the cost of deleting everything.
    - Fill each cell with the cheapest of the three closing moves.
    - Read the distance at the end of the bottom row.
  timeComplexity: O(m · n)
  spaceComplexity: O(n)
tests:
  - input: { word1: 'tea', word2: 'eat' }
    expected: 2
    example: true
    trace: true
  - input: { word1: 'flaw', word2: 'claws' }
    expected: 2
    example: true
  - input: { word1: '', word2: '' }
    expected: 0
  - input: { word1: '', word2: 'go' }
    expected: 2
  - input: { word1: 'map', word2: '' }
    expected: 3
  - input: { word1: 'a', word2: 'b' }
    expected: 1
  - input: { word1: 'set', word2: 'set' }
    expected: 0
  - input: { word1: 'a', word2: 'abc' }
    expected: 2
  - input: { word1: 'aaa', word2: 'a' }
    expected: 2
  - input: { word1: 'spring', word2: 'sorting' }
    expected: 2
  - input: { word1: 'cat', word2: 'dog' }
    expected: 3
  - input: { word1: 'stream', word2: 'master' }
    expected: 5
trace:
  indexes:
    prev: [j]
    curr: [j]
