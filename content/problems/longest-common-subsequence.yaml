statement: >-
  Return the length of the longest **subsequence** common to `text1` and `text2`, or 0 if there is
  none. A subsequence is what remains after deleting any letters without reordering the rest. Both
  strings are non-empty and lowercase.
code: |
  int longestCommonSubsequence(
      String text1, String text2) {
    char[] a = text1.toCharArray();
    char[] b = text2.toCharArray();
    int m = a.length;
    int n = b.length;
    // dp[i][j]: result for prefixes of
    // lengths i and j.
    int[][] dp = new int[m + 1][n + 1];
    for (int i = 1; i <= m; i++) {
      for (int j = 1; j <= n; j++) {
        if ({{b1}}) {
          dp[i][j] =
              {{b2}};
        } else {
          dp[i][j] = Math.max(
              dp[i - 1][j],
              {{b3}});
        }
      }
    }
    return {{b4}};
  }
blanks:
  - id: b1
    answer: 'a[i - 1] == b[j - 1]'
    explanation: >-
      `i` and `j` are prefix lengths, so the last letters of the prefixes are at indexes `i - 1` and
      `j - 1`.
  - id: b2
    answer: 'dp[i - 1][j - 1] + 1'
    explanation: >-
      A match uses one letter of each string, so it extends the result for the prefixes without both
      letters.
  - id: b3
    answer: 'dp[i][j - 1]'
    explanation: The cell above drops a letter of `text1`, so the alternative drops one of `text2`.
  - id: b4
    answer: 'dp[m][n]'
    explanation: >-
      The table is indexed by prefix length, so the complete strings are at row `m` and column `n`.
distractors:
  - 'a[i] == b[j]'
  - 'dp[i - 1][j] + 1'
  - 'dp[i - 1][j - 1]'
  - 'dp[m - 1][n - 1]'
approach:
  question: What do the final letters of two prefixes tell you about their best match?
  concept: >-
    Equal last letters can always be matched with each other. Unequal ones cannot both end the
    common subsequence, so at least one can be dropped. For strings of lengths m and n, the table
    solves each pair of prefixes once.
  steps:
    - Create a table of prefix pairs, with zero for an empty prefix.
    - If the last letters match, add one to the result without both.
    - If they differ, take the larger result from dropping either one.
    - Return the entry for the two complete strings.
  timeComplexity: O(m · n)
  spaceComplexity: O(m · n)
tests:
  - input: { text1: 'cart', text2: 'act' }
    expected: 2
    example: true
    trace: true
  - input: { text1: 'sun', text2: 'fog' }
    expected: 0
    example: true
  - input: { text1: 'a', text2: 'a' }
    expected: 1
  - input: { text1: 'aa', text2: 'a' }
    expected: 1
  - input: { text1: 'a', text2: 'ab' }
    expected: 1
  - input: { text1: 'b', text2: 'bbb' }
    expected: 1
  - input: { text1: 'java', text2: 'java' }
    expected: 4
  - input: { text1: 'stop', text2: 'pots' }
    expected: 1
  - input: { text1: 'banana', text2: 'cabana' }
    expected: 4
trace:
  indexes:
    a: [i - 1]
    b: [j - 1]
    dp: [[i, j]]
