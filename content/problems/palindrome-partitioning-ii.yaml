statement: >-
  A cut separates two adjacent letters. With how few cuts can `s`, a non-empty
  lowercase word, be left as nothing but palindromes? A lone letter is a
  palindrome too.
code: |
  // cuts[i]: result for the first i
  // letters.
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
    explanation: Single letters always work, and the -1 given to the empty prefix cancels the cut before a first piece.
  - id: b2
    answer: 'mid, mid + 1'
    explanation: Palindromes of even length grow from two adjacent letters.
  - id: b3
    answer: 'cuts[n]'
    explanation: Stopping one entry earlier would leave the last letter of `s` out of every piece.
  - id: b4
    answer: 'left >= 0'
    explanation: A piece is allowed to stretch all the way to the opening letter.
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
  question: Which palindromes could serve as the final piece of a prefix?
  concept: >-
    An optimal partition is a shorter optimal partition followed by one
    palindrome. Expanding around centers lists every palindrome without a table,
    and taking the centers from left to right guarantees that the prefix before
    each one is already solved.
  steps:
    - Assume at first that every prefix is chopped into single letters.
    - Grow outward from each letter and each gap while the ends mirror each other.
    - Try each palindrome found as the last piece of the prefix that it ends.
    - Adopt it if it lowers that prefix's count.
    - The longest prefix carries the overall minimum.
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
