statement: >-
  Cut the non-empty lowercase word `s` into pieces that each read the same in both directions. Give
  all the possible cuttings, with the pieces of each in their original sequence.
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
    explanation: A cutting is complete only after the last letter has been assigned to a piece.
  - id: b2
    answer: 'start, i + 1'
    explanation: Java's `substring` excludes its second index, yet the letter at `i` belongs to the piece.
  - id: b3
    answer: 'i + 1'
    explanation: However long this piece was, the following one begins right behind it.
  - id: b4
    answer: 'left < right'
    explanation: In a piece of even length the indices cross without ever being equal.
distractors:
  - 'start == n - 1'
  - 'start, i'
  - 'start + 1'
  - 'left != right'
approach:
  question: Suppose the first piece is chosen; what is left to solve?
  concept: >-
    Every valid cutting is a palindromic prefix followed by a valid cutting of the suffix. Testing
    the prefix before recursing discards a bad cut together with everything that would have come
    after it.
  steps:
    - Consider each prefix of the uncut letters.
    - Where it is a palindrome, set it aside and cut up the suffix.
    - Put it back before trying a longer prefix.
    - Output the pieces whenever no letters remain.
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
