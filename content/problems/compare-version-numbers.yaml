statement: >-
  A version is a series of dot-separated revisions, most significant first, each made of digits that
  fit in an `int`. Leading zeros mean nothing, and a missing revision counts as 0. Produce `-1` if
  `version1` is older than `version2`, `1` if it is newer, and `0` for a tie.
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
    explanation: The longer version may hide a non-zero revision after the shorter one has ended.
  - id: b2
    answer: "a * 10 + (c - '0')"
    explanation: >-
      Each new digit shifts the earlier ones up a decimal place, and leading zeros vanish by
      themselves.
  - id: b3
    answer: "b * 10 + (c - '0')"
    explanation: >-
      The second revision grows in its own variable, from digit values rather than character codes.
  - id: b4
    answer: 'a != b'
    explanation: The earliest difference, in either direction, outranks everything after it.
  - id: b5
    answer: 'a < b ? -1 : 1'
    explanation: Only the direction is wanted, however far apart the two revisions are.
distractors:
  - 'i < m && j < n'
  - "a + (c - '0')"
  - 'b * 10 + c'
  - 'a > b'
  - 'a - b'
approach:
  question: Why does 1.10 come after 1.9 when plain text order says otherwise?
  concept: >-
    Revisions are numbers, so they have to be parsed before they are compared. Two cursors can do
    that in step without splitting the strings, and a cursor that has run off its string naturally
    supplies zeros.
  steps:
    - Carry on while either version has characters left.
    - Turn the digits up to the next dot into a number, on both sides.
    - Let the first unequal pair decide the outcome.
    - Call it a tie if no pair differs.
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
