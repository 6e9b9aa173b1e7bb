statement: >-
  A palindrome reads the same in both directions. Extract the longest one that appears as a
  contiguous piece of the non-empty string `s`. Among several of equal length, choose the
  **leftmost**.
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
    explanation: An even palindrome is centered on two adjacent characters rather than on one.
  - id: b2
    answer: 'i - (length - 1) / 2'
    explanation: >-
      In the even case `i` is the left of the two central characters, and taking 1 off before
      halving allows for that.
  - id: b3
    answer: 'start + best'
    explanation: >-
      The second argument of `substring` is the position after the last character, not a length.
  - id: b4
    answer: 'left >= 0'
    explanation: Index 0 is a real character, and a palindrome may well begin there.
  - id: b5
    answer: 'right - left - 1'
    explanation: Each pointer has overshot the palindrome by one cell when the loop stops.
distractors:
  - 'i - 1'
  - 'i - length / 2'
  - 'best'
  - 'left > 0'
  - 'right - left + 1'
approach:
  question: How many different centers could a palindrome have?
  concept: >-
    Every palindrome mirrors around a character or around the gap between two, which makes only
    about 2n centers. Growing outward from one finds its longest palindrome directly, with no table
    of substrings to store.
  steps:
    - Try each character, and the gap after it, as a center.
    - Widen in both directions for as long as the ends agree.
    - When a width sets a new record, convert the center to a starting index.
    - Slice out the record holder.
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
