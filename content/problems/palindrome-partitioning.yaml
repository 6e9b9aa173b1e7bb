statement: >-
  Split the non-empty lowercase string `s` into consecutive substrings so that each is a palindrome:
  it reads the same forward and backward. Return all such partitions, in any order.
code: |
  List<List<String>> partition(String s) {
    List<List<String>> result =
        new ArrayList<>();
    findCuts(s, 0,
        new ArrayList<>(), result);
    return result;
  }

  void findCuts(String s, int start,
      List<String> path,
      List<List<String>> result) {
    int n = s.length();
    if ({{b1}}) {
      result.add(new ArrayList<>(path));
      return;
    }
    for (int i = start; i < n; i++) {
      if (isPalindrome(s, start, i)) {
        path.add(s.substring(
            {{b2}}));
        findCuts(s, {{b3}},
            path, result);
        path.remove(path.size() - 1);
      }
    }
  }

  boolean isPalindrome(
      String s, int left, int right) {
    while ({{b4}}) {
      if (s.charAt(left++)
          != s.charAt(right--)) {
        return false;
      }
    }
    return true;
  }
blanks:
  - id: b1
    answer: 'start == n'
    explanation: A partition is complete only when `start` has moved past the last character.
  - id: b2
    answer: 'start, i + 1'
    explanation: >-
      `substring` excludes its end index, and the character at `i` is part of the palindrome.
  - id: b3
    answer: 'i + 1'
    explanation: >-
      This substring ends at `i`, whatever its length, so the next one starts at the following
      index.
  - id: b4
    answer: 'left < right'
    explanation: In a substring of even length the indices cross without ever being equal.
distractors:
  - 'start == n - 1'
  - 'start, i'
  - 'start + 1'
  - 'left != right'
approach:
  question: Once the first substring is chosen, what is left to solve?
  concept: >-
    Every valid partition is a palindromic prefix followed by a valid partition of the suffix.
    Testing the prefix before recursing prunes invalid branches. With n characters there are fewer
    than 2ⁿ partitions, each built in linear time.
  steps:
    - Try each prefix of the remaining characters.
    - If it is a palindrome, add it to the path and partition the suffix.
    - Remove it before trying a longer prefix.
    - Record the path when no characters remain.
  timeComplexity: O(n · 2ⁿ)
  spaceComplexity: O(n)
judge:
  comparator: unordered
tests:
  - input: { s: 'see' }
    expected: [['s', 'e', 'e'], ['s', 'ee']]
    example: true
    trace: true
  - input: { s: 'x' }
    expected: [['x']]
  - input: { s: 'mm' }
    expected: [['m', 'm'], ['mm']]
  - input: { s: 'go' }
    expected: [['g', 'o']]
  - input: { s: 'eye' }
    expected: [['e', 'y', 'e'], ['eye']]
  - input: { s: 'zzz' }
    expected: [['z', 'z', 'z'], ['z', 'zz'], ['zz', 'z'], ['zzz']]
  - input: { s: 'deed' }
    expected: [['d', 'e', 'e', 'd'], ['d', 'ee', 'd'], ['deed']]
  - input: { s: 'test' }
    expected: [['t', 'e', 's', 't']]
  - input: { s: 'levels' }
    expected: [['l', 'e', 'v', 'e', 'l', 's'], ['l', 'eve', 'l', 's'], ['level', 's']]
trace:
  indexes:
    s: [start, i, left, right]
