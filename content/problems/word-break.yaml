statement: >-
  The non-empty string `s` has lost its spaces. Tell whether it can be split
  into words from `wordDict` with no letter left over. A word may be used many
  times, and none is empty.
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
    explanation: The opening word needs a valid boundary in front of it, and the empty prefix provides one.
  - id: b2
    answer: 'i <= n'
    explanation: The loop runs over prefix lengths, and the longest prefix is the entire string.
  - id: b3
    answer: 'i - word.length()'
    explanation: To finish flush with the prefix, a word has to begin its own length earlier.
  - id: b4
    answer: 'start < 0'
    explanation: Skip a word that is longer than the prefix, but not one that fills it exactly.
  - id: b5
    answer: 'dp[start]'
    explanation: A matching word is worthless unless the text before it splits as well.
distractors:
  - 'dp[1] = true'
  - 'i < n'
  - 'i - word.length() + 1'
  - 'start <= 0'
  - 'dp[i - 1]'
approach:
  question: At which positions could a space legally go?
  concept: >-
    How a prefix was split has no bearing on the rest, so one flag per position
    replaces an exponential search. Each position tries the dictionary once, at
    a cost of its total letter count L.
  steps:
    - Accept the front of the string as a boundary.
    - At each later position, imagine every dictionary word ending there.
    - Accept the position if such a word begins on a boundary and matches the text.
    - See whether the end of the string was accepted.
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
