statement: >-
  Return `true` if the non-empty string `s` can be split into a sequence of words from `wordDict`,
  with no letter left over. Dictionary words are non-empty and may be used more than once.
code: |
  boolean wordBreak(
      String s, List<String> wordDict) {
    int n = s.length();
    // dp[i]: the first i letters split
    // into words.
    boolean[] dp = new boolean[n + 1];
    {{b1}};
    for (int i = 1; {{b2}}; i++) {
      for (String word : wordDict) {
        int start =
            {{b3}};
        if ({{b4}}) continue;
        if (!{{b5}}) continue;
        if (s.startsWith(word, start)) {
          dp[i] = true;
          break;
        }
      }
    }
    return dp[n];
  }
blanks:
  - id: b1
    answer: 'dp[0] = true'
    explanation: >-
      The empty prefix counts as already split, which lets the first word start at index 0.
  - id: b2
    answer: 'i <= n'
    explanation: The loop runs over prefix lengths, and the longest prefix is the entire string.
  - id: b3
    answer: 'i - word.length()'
    explanation: >-
      A word that ends a prefix of length `i` starts its own length before `i`, because that end is
      exclusive.
  - id: b4
    answer: 'start < 0'
    explanation: Skip a word that is longer than the prefix, but not one that fills it exactly.
  - id: b5
    answer: 'dp[start]'
    explanation: The word completes a split only if the `start` letters before it can be split too.
distractors:
  - 'dp[1] = true'
  - 'i < n'
  - 'i - word.length() + 1'
  - 'start <= 0'
  - 'dp[i - 1]'
approach:
  question: Which prefixes of the string can be split into words?
  concept: >-
    How a prefix was split does not affect the rest, so one boolean per prefix replaces an
    exponential search. Each of the n prefixes is compared with every word, which costs at most L,
    the total length of the dictionary words.
  steps:
    - Mark the empty prefix as valid.
    - For each longer prefix, try every dictionary word as its last word.
    - Mark the prefix as valid if the word matches and the prefix before it is valid.
    - Return the entry for the whole string.
  timeComplexity: O(n · L)
  spaceComplexity: O(n)
tests:
  - input: { s: 'tent', wordDict: ['ten', 'te', 'nt'] }
    expected: true
  - input: { s: 'upset', wordDict: ['ups', 'up', 'set'] }
    expected: true
    example: true
    trace: true
  - input: { s: 'heart', wordDict: ['hear', 'art'] }
    expected: false
    example: true
  - input: { s: 'a', wordDict: ['a'] }
    expected: true
  - input: { s: 'a', wordDict: ['b'] }
    expected: false
  - input: { s: 'gogo', wordDict: ['go'] }
    expected: true
  - input: { s: 'in', wordDict: ['ink'] }
    expected: false
  - input: { s: 'spin', wordDict: ['pin'] }
    expected: false
  - input: { s: 'aaaaa', wordDict: ['aa', 'aaaa'] }
    expected: false
  - input: { s: 'aaaaa', wordDict: ['aa', 'aaa'] }
    expected: true
trace:
  indexes:
    dp: [start, i]
    s: [start]
