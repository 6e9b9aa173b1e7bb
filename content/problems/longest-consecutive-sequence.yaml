statement: >-
  How long is the longest streak of consecutive integers that can be picked from `nums`, ignoring
  their positions? Answer in linear time. Values lie within a billion of zero and may repeat.
code: |
  int longestConsecutive(int[] nums) {
    Set<Integer> set = new HashSet<>();
    for (int num : nums) {
      set.add(num);
    }
    int best = 0;
    for (int start : set) {
      if ({{b1}}) {
        continue;
      }
      int end = start;
      while ({{b2}}) {
        end++;
      }
      int length = {{b3}};
      best = {{b4}};
    }
    return best;
  }
blanks:
  - id: b1
    answer: 'set.contains(start - 1)'
    explanation: A value with a predecessor is inside a streak that gets measured from its true beginning.
  - id: b2
    answer: 'set.contains(end + 1)'
    explanation: The streak grows for as long as the successor of its top value exists.
  - id: b3
    answer: 'end - start + 1'
    explanation: Subtraction counts the gaps between members, and there is one more member than gaps.
  - id: b4
    answer: 'Math.max(best, length)'
    explanation: Separate streaks cannot be joined, so only the longest is retained.
distractors:
  - 'set.contains(start + 1)'
  - '!set.contains(start - 1)'
  - 'end - start'
  - 'best + length'
approach:
  question: How can you tell, without sorting, that a number begins a streak?
  concept: >-
    A streak begins at a number whose predecessor is missing. Counting upward from those numbers
    alone touches each value once, which keeps the nested loops linear.
  steps:
    - Load the values into a hash set.
    - Pass over any value that has a predecessor there.
    - From the others, count upward until a number is missing.
    - Keep the greatest count.
  timeComplexity: O(n)
  spaceComplexity: O(n)
tests:
  - input: { nums: [7, 12, 5, 6, 13, 8] }
    expected: 4
    example: true
    trace: true
  - input: { nums: [] }
    expected: 0
  - input: { nums: [4] }
    expected: 1
  - input: { nums: [3, 2, 1] }
    expected: 3
  - input: { nums: [6, 6, 6] }
    expected: 1
  - input: { nums: [1, 5, 9] }
    expected: 1
  - input: { nums: [2, 3, 3, 4] }
    expected: 3
  - input: { nums: [1, -2, 0, -1, 7] }
    expected: 4
  - input: { nums: [1000000000, -1000000000, 999999999] }
    expected: 2
