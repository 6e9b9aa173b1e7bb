statement: >-
  Return the minimum number of cuts that partition `s` into substrings that are all **palindromes**,
  meaning that they read the same forward and backward. `s` is non-empty and lowercase, and a single
  letter is a palindrome.
code: |
  // cuts[i]: fewest cuts for the first
  // i letters.
  int[] cuts;

  int minCut(String s) {
    int n = s.length();
    cuts = new int[n + 1];
    for (int i = 0; i <= n; i++) {
      {{b1}};
    }
    for (int mid = 0; mid < n; mid++) {
      expandCenter(s, mid, mid);
      expandCenter(s, {{b2}});
    }
    return {{b3}};
  }

  void expandCenter(
      String s, int left, int right) {
    while ({{b4}}
        && right < s.length()
        && s.charAt(left)
            == s.charAt(right)) {
      int end = right + 1;
      cuts[end] = Math.min(cuts[end],
          {{b5}});
      left--;
      right++;
    }
  }
blanks:
  - id: b1
    answer: 'cuts[i] = i - 1'
    explanation: >-
      A prefix of `i` letters needs at most `i - 1` cuts, and the -1 for the empty prefix gives a
      whole palindrome 0 cuts.
  - id: b2
    answer: 'mid, mid + 1'
    explanation: Palindromes of even length grow from two adjacent letters.
  - id: b3
    answer: 'cuts[n]'
    explanation: >-
      The array is indexed by prefix length, so the entry for the whole string is at index `n`.
  - id: b4
    answer: 'left >= 0'
    explanation: A palindrome can start at index 0, so that index must be checked too.
  - id: b5
    answer: 'cuts[left] + 1'
    explanation: Exactly `left` letters precede this palindrome, and one more cut separates it from them.
distractors:
  - 'cuts[i] = i'
  - 'mid - 1, mid + 1'
  - 'cuts[n - 1]'
  - 'left > 0'
  - 'cuts[left]'
approach:
  question: Which palindromes could be the last substring of a prefix's partition?
  concept: >-
    An optimal partition is a shorter optimal partition followed by one palindrome. Expanding around
    centers from left to right finds every palindrome after the prefix before it is solved. A string
    of n letters has about 2n centers, each with at most n expansions.
  steps:
    - Initialize each prefix with the cuts that split it into single letters.
    - Expand from each letter and each adjacent pair while the two ends are equal.
    - Try each palindrome found as the last substring of the prefix that it ends.
    - Keep the lower number of cuts for that prefix.
    - Return the count for the full-length prefix.
  timeComplexity: O(n²)
  spaceComplexity: O(n)
tests:
  - input: { s: 'noons' }
    expected: 1
    example: true
    trace: true
  - input: { s: 'level' }
    expected: 0
    example: true
  - input: { s: 'z' }
    expected: 0
  - input: { s: 'xy' }
    expected: 1
  - input: { s: 'ee' }
    expected: 0
  - input: { s: 'code' }
    expected: 3
  - input: { s: 'aaba' }
    expected: 1
  - input: { s: 'banana' }
    expected: 1
  - input: { s: 'abaabcc' }
    expected: 2
  - input: { s: 'kkkkk' }
    expected: 0
trace:
  indexes:
    s: [mid, left, right]
    cuts: [i, left, end]
