statement: >-
  Return the longest run of characters that **every** word in `strs` begins with, which may be the
  empty string. There is at least one word, though a word can have no letters.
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
      The outer loop walks over character positions, and a shared prefix cannot outgrow the first
      word.
  - id: b2
    answer: 'i == word.length()'
    explanation: >-
      A word that has run out ends the prefix, and this must be known before reading from it.
  - id: b3
    answer: 'word.charAt(i) != c'
    explanation: One dissenting word is enough to disqualify the column.
  - id: b4
    answer: 'word.substring(0, i)'
    explanation: >-
      The end index is exclusive, so this keeps just the columns on which all words agreed.
distractors:
  - 'strs.length'
  - 'i > word.length()'
  - 'word.charAt(i) == c'
  - 'word.substring(0, i + 1)'
approach:
  question: With the words written one under another, where is the first column that disagrees?
  concept: >-
    A prefix is shared only while every word has the same character in each position. Checking
    column by column stops at the earliest conflict, so for n words and a prefix of m characters,
    little beyond those characters is read.
  steps:
    - Use the first word as the reference.
    - Hold each of its characters against the same position in all the words.
    - Cut just before the position where some word ends or differs.
    - With no conflict, the entire reference is the prefix.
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
