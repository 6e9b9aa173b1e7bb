statement: >-
  Return the longest prefix that **every** string in `strs` starts with, or the empty string if
  there is none. `strs` has at least one string, and a string may be empty.
code: |
  String longestCommonPrefix(
      String[] strs) {
    String first = strs[0];
    int limit = {{b1}};
    for (int i = 0; i < limit; i++) {
      char c = first.charAt(i);
      for (String word : strs) {
        if ({{b2}}
            || {{b3}}) {
          return {{b4}};
        }
      }
    }
    return first;
  }
blanks:
  - id: b1
    answer: 'first.length()'
    explanation: >-
      `i` is a character index, and the common prefix cannot be longer than the first string.
  - id: b2
    answer: 'i == word.length()'
    explanation: >-
      A string has no character at the index equal to its length, so check for that before calling
      `charAt`.
  - id: b3
    answer: 'word.charAt(i) != c'
    explanation: One string with a different character at this index ends the common prefix.
  - id: b4
    answer: 'word.substring(0, i)'
    explanation: >-
      The end index is exclusive, so this returns only the characters that matched in every string.
distractors:
  - 'strs.length'
  - 'i > word.length()'
  - 'word.charAt(i) == c'
  - 'word.substring(0, i + 1)'
approach:
  question: What is the first index at which the strings differ?
  concept: >-
    A prefix is common only while every string has the same character at each index. Vertical
    scanning stops at the first mismatch, so it reads about m characters from each of the n strings,
    where m is the length of the common prefix.
  steps:
    - Use the first string as the reference.
    - Compare each of its characters with the same index in every string.
    - Return the prefix before the first index where a string ends or differs.
    - With no mismatch, return the entire first string.
  timeComplexity: O(m · n)
  spaceComplexity: O(1)
tests:
  - input: { strs: ['stack', 'star', 'stop'] }
    expected: 'st'
    example: true
    trace: true
  - input: { strs: ['map', 'set'] }
    expected: ''
  - input: { strs: ['solo'] }
    expected: 'solo'
  - input: { strs: [''] }
    expected: ''
  - input: { strs: ['a', ''] }
    expected: ''
  - input: { strs: ['trees', 'tree'] }
    expected: 'tree'
  - input: { strs: ['heap', 'heaps'] }
    expected: 'heap'
  - input: { strs: ['same', 'same', 'same'] }
    expected: 'same'
  - input: { strs: ['graph', 'grape'] }
    expected: 'grap'
  - input: { strs: ['a', 'a', 'a'] }
    expected: 'a'
  - input: { strs: ['ab', 'ab', 'cb'] }
    expected: ''
trace:
  indexes:
    first: [i]
    word: [i]
