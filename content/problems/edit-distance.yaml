statement: >-
  Return the minimum number of operations that convert `word1` to `word2`. One operation inserts,
  deletes or replaces a single character. Either string can be empty.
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
    explanation: >-
      Converting an empty string to the first `j` characters of `word2` takes `j` insertions.
  - id: b2
    answer: 'curr[0] = i'
    explanation: >-
      Converting the first `i` characters of `word1` to an empty string takes `i` deletions.
  - id: b3
    answer: 'prev[j - 1]'
    explanation: >-
      Matching or replacing uses one character of each word, which leaves the previous row and the
      previous column.
  - id: b4
    answer: 'a != b'
    explanation: A replacement costs one operation only when the two characters differ.
  - id: b5
    answer: 'curr[j - 1]'
    explanation: >-
      An insertion produces a character of `word2` without using one of `word1`, so it reads the
      previous column of this row.
distractors:
  - 'prev[j] = 0'
  - 'curr[0] = 1'
  - 'prev[j]'
  - 'a == b'
approach:
  question: What could the very last edit of an optimal sequence be?
  concept: >-
    The last step is an insertion, a deletion, or a match or replacement, and each leaves a pair of
    shorter prefixes. For words of lengths m and n, the table has m + 1 rows of n + 1 cells. A cell
    depends only on its own row and the previous one, so two rows suffice.
  steps:
    - Fill the first row with the cost of inserting each target prefix.
    - Start a row for every source character with the cost of deleting that prefix.
    - Fill each cell with the cheapest of the three operations.
    - Return the last cell of the last row.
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
    word1: [i - 1]
    word2: [j - 1]
    prev: [j]
    curr: [j]
