statement: >-
  Return `true` if `t` is an **anagram** of `s`: the same letters, each the same number of times, in
  any order. Both strings contain only the lowercase letters `a` to `z`.
code: |
  boolean isAnagram(String s, String t) {
    if ({{b1}}) {
      return false;
    }
    int[] counts = new int[26];
    for (char c : s.toCharArray()) {
      {{b2}};
    }
    for (char c : t.toCharArray()) {
      {{b3}};
      if ({{b4}}) {
        return false;
      }
    }
    return true;
  }
blanks:
  - id: b1
    answer: 's.length() != t.length()'
    explanation: >-
      The loops only detect letters that `t` has too many of, so a shorter `t` would pass without
      this check.
  - id: b2
    answer: "counts[c - 'a']++"
    explanation: >-
      Subtracting `'a'` maps each letter of `s` to an index from 0 to 25, where its occurrences are
      counted.
  - id: b3
    answer: "counts[c - 'a']--"
    explanation: Each letter of `t` cancels one occurrence of that letter in `s`.
  - id: b4
    answer: "counts[c - 'a'] < 0"
    explanation: >-
      A count of zero is valid, but a negative count means that `t` has more of this letter than
      `s`.
distractors:
  - 's.length() < t.length()'
  - 'counts[c]++'
  - "counts[c - 'a'] == 0"
  - "counts[c - 'a'] != 0"
approach:
  question: What stays the same about a word however you shuffle it?
  concept: >-
    Reordering a string does not change its letter frequencies. An array of 26 counters holds them
    in constant space, and counting the n letters of each string is faster than sorting them.
  steps:
    - Reject strings of different lengths.
    - Count each letter of the first string.
    - Decrement the count for each letter of the second.
    - They are anagrams if no count becomes negative.
  timeComplexity: O(n)
  spaceComplexity: O(1)
tests:
  - input: { s: 'face', t: 'cafe' }
    expected: true
    example: true
    trace: true
  - input: { s: 'aab', t: 'abb' }
    expected: false
    example: true
  - input: { s: 'a', t: 'a' }
    expected: true
  - input: { s: 'a', t: 'b' }
    expected: false
  - input: { s: 'ab', t: 'a' }
    expected: false
  - input: { s: 'a', t: 'ab' }
    expected: false
  - input: { s: 'zaz', t: 'azz' }
    expected: true
  - input: { s: 'ad', t: 'bc' }
    expected: false
  - input: { s: 'silent', t: 'listen' }
    expected: true
  - input: { s: 'aa', t: 'bb' }
    expected: false
