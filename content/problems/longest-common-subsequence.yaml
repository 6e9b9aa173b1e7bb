statement: >-
  You may delete letters from `text1` and from `text2`, but not reorder them.
  Measure the longest string that both can be reduced to. Each text has one or
  more lowercase letters, and texts with nothing in common score 0.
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
    explanation: The table is indexed by length, which runs one ahead of a prefix's final letter.
  - id: b2
    answer: 'dp[i - 1][j - 1] + 1'
    explanation: A match spends a letter of each text, so neither can be matched again.
  - id: b3
    answer: 'dp[i][j - 1]'
    explanation: The cell above drops a letter of `text1`, so the alternative drops one of `text2`.
  - id: b4
    answer: 'dp[m][n]'
    explanation: Only the far corner of the table takes both texts at full length.
distractors:
  - 'a[i] == b[j]'
  - 'dp[i - 1][j] + 1'
  - 'dp[i - 1][j - 1]'
  - 'dp[m - 1][n - 1]'
approach:
  question: What do the final letters of two prefixes tell you about their best match?
  concept: >-
    Equal final letters can be paired at no loss. Unequal ones cannot both end
    the shared subsequence, so at least one is expendable. Either way, the
    question shrinks to a shorter pair of prefixes.
  steps:
    - Lay out a table of prefix pairs, where an empty prefix scores zero.
    - Where the final letters agree, score one more than without them both.
    - Where they differ, try discarding each and take the higher score.
    - Finish at the cell for the two complete texts.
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
    dp: [[i, j]]
