statement: >-
  Can the letters of `s` be rearranged to spell `t`, with each letter used exactly once? Both
  strings contain nothing but the lowercase letters `a` to `z`.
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
      The loops only detect a shortage, so equal lengths are what rules out unused letters.
  - id: b2
    answer: "counts[c - 'a']++"
    explanation: >-
      Subtracting `'a'` maps the alphabet onto slots 0 to 25, where `s` builds up the supply.
  - id: b3
    answer: "counts[c - 'a']--"
    explanation: Every letter of `t` consumes one copy from that supply.
  - id: b4
    answer: "counts[c - 'a'] < 0"
    explanation: >-
      Reaching zero is fine, but going below it means `t` needs a copy that `s` never had.
distractors:
  - 's.length() < t.length()'
  - 'counts[c]++'
  - "counts[c - 'a'] == 0"
  - "counts[c - 'a'] != 0"
approach:
  question: What stays the same about a word however you shuffle it?
  concept: >-
    Shuffling changes positions but never how many of each letter there are. With only 26 letters, a
    small fixed array holds that inventory, which beats sorting both strings.
  steps:
    - Rule out strings of unequal size.
    - Take stock of the letters in the first string.
    - Spend that stock on the letters of the second.
    - They are anagrams if no letter is overdrawn.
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
