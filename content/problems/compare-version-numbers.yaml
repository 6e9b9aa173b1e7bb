statement: >-
  A version string holds revisions separated by dots, compared from left to right. Each revision is
  a non-negative integer that fits in an `int`. Ignore leading zeros, and treat a missing revision
  as 0. Return `-1` if `version1` is lower than `version2`, `1` if it is higher, and `0` if they are
  equal.
code: |
  int compareVersion(
      String version1, String version2) {
    int m = version1.length();
    int n = version2.length();
    int i = 0;
    int j = 0;
    while ({{b1}}) {
      int a = 0;
      while (i < m) {
        char c = version1.charAt(i++);
        if (c == '.') {
          break;
        }
        a = {{b2}};
      }
      int b = 0;
      while (j < n) {
        char c = version2.charAt(j++);
        if (c == '.') {
          break;
        }
        b = {{b3}};
      }
      if ({{b4}}) {
        return {{b5}};
      }
    }
    return 0;
  }
blanks:
  - id: b1
    answer: 'i < m || j < n'
    explanation: >-
      The longer version may still have a non-zero revision after the shorter one ends, as with `1`
      and `1.0.1`.
  - id: b2
    answer: "a * 10 + (c - '0')"
    explanation: >-
      Multiplying by 10 shifts the earlier digits one decimal place, and leading zeros add nothing.
  - id: b3
    answer: "b * 10 + (c - '0')"
    explanation: >-
      Subtracting `'0'` converts the character code to its digit value before it is appended to `b`.
  - id: b4
    answer: 'a != b'
    explanation: The first pair of revisions that differs, in either direction, decides the result.
  - id: b5
    answer: 'a < b ? -1 : 1'
    explanation: The result must be exactly -1 or 1, whereas `a - b` can have any magnitude.
distractors:
  - 'i < m && j < n'
  - "a + (c - '0')"
  - 'b * 10 + c'
  - 'a > b'
  - 'a - b'
approach:
  question: Why does 1.10 come after 1.9 when plain text order says otherwise?
  concept: >-
    Revisions are numbers, so they have to be parsed before they are compared. Two pointers parse
    the strings, of lengths m and n, without splitting them, and a pointer at the end of its string
    yields revision 0.
  steps:
    - Loop while either version has characters left.
    - Parse the digits up to the next dot in each version.
    - Return the order of the first pair of revisions that differs.
    - Return 0 if every pair is equal.
  timeComplexity: O(m + n)
  spaceComplexity: O(1)
tests:
  - input: { version1: '2.9', version2: '2.10' }
    expected: -1
    example: true
    trace: true
  - input: { version1: '3.01', version2: '3.1.0' }
    expected: 0
    example: true
  - input: { version1: '1', version2: '1' }
    expected: 0
  - input: { version1: '7', version2: '2' }
    expected: 1
  - input: { version1: '1.0.4', version2: '1' }
    expected: 1
  - input: { version1: '1', version2: '1.0.0.3' }
    expected: -1
  - input: { version1: '0.9', version2: '1.0' }
    expected: -1
  - input: { version1: '4.0.0', version2: '4' }
    expected: 0
  - input: { version1: '1.20', version2: '1.3' }
    expected: 1
  - input: { version1: '12.005', version2: '12.5' }
    expected: 0
  - input: { version1: '2147483647', version2: '2147483646' }
    expected: 1
trace:
  indexes:
    version1: [i]
    version2: [j]
