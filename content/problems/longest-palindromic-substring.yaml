statement: >-
  Return the longest contiguous substring of the non-empty string `s` that is a palindrome, meaning
  that it reads the same forward and backward. If several have that length, return the **leftmost**.
code: |
  String longestPalindrome(String s) {
    int start = 0;
    int best = 0;
    for (int i = 0; i < s.length(); i++) {
      int odd = expandCenter(s, i, i);
      int even =
          expandCenter(s, i, {{b1}});
      int length = Math.max(odd, even);
      if (length > best) {
        best = length;
        start = {{b2}};
      }
    }
    return s.substring(
        start, {{b3}});
  }

  int expandCenter(
      String s, int left, int right) {
    while ({{b4}}
        && right < s.length()
        && s.charAt(left)
            == s.charAt(right)) {
      left--;
      right++;
    }
    return {{b5}};
  }
blanks:
  - id: b1
    answer: 'i + 1'
    explanation: >-
      An even-length palindrome is centered on two characters: the one at `i` and the one after it.
  - id: b2
    answer: 'i - (length - 1) / 2'
    explanation: >-
      For an even length, `i` is the left of the two center characters, so subtract 1 before
      halving; odd lengths are unaffected.
  - id: b3
    answer: 'start + best'
    explanation: >-
      The second argument of `substring` is the position after the last character, not a length.
  - id: b4
    answer: 'left >= 0'
    explanation: A palindrome can start at index 0, so that character must be compared too.
  - id: b5
    answer: 'right - left - 1'
    explanation: >-
      When the loop stops, both pointers are one index outside the palindrome, so neither is
      counted.
distractors:
  - 'i - 1'
  - 'i - length / 2'
  - 'best'
  - 'left > 0'
  - 'right - left + 1'
approach:
  question: How many different centers could a palindrome have?
  concept: >-
    Every palindrome is centered on a character or between two, so a string of n characters has
    about 2n centers. Expanding from one center finds its longest palindrome in linear time, with no
    table of substrings to store.
  steps:
    - Try each character, and the gap after it, as a center.
    - Expand in both directions while the end characters match.
    - For a new maximum length, convert the center to a start index.
    - Return the substring with that start and length.
  timeComplexity: O(n²)
  spaceComplexity: O(1)
tests:
  - input: { s: 'banana' }
    expected: 'anana'
    example: true
  - input: { s: 'coffee' }
    expected: 'ff'
    example: true
  - input: { s: 'z' }
    expected: 'z'
  - input: { s: 'ab' }
    expected: 'a'
  - input: { s: 'aa' }
    expected: 'aa'
  - input: { s: 'noon' }
    expected: 'noon'
    trace: true
  - input: { s: 'levels' }
    expected: 'level'
  - input: { s: 'xyabba' }
    expected: 'abba'
  - input: { s: 'aaaaa' }
    expected: 'aaaaa'
  - input: { s: 'abcdba' }
    expected: 'a'
  - input: { s: 'abaxcdc' }
    expected: 'aba'
trace:
  indexes:
    s: [i, left, right]
