statement: >-
  Return the length of the longest sequence of consecutive integers, such as 3, 4, 5, that all occur
  in `nums`, in any order. Use linear time. Values may repeat and lie between -10⁹ and 10⁹.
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
    explanation: >-
      A value whose predecessor is in the set does not start a sequence, and skipping it keeps the
      time linear.
  - id: b2
    answer: 'set.contains(end + 1)'
    explanation: The sequence continues while the successor of its current end is in the set.
  - id: b3
    answer: 'end - start + 1'
    explanation: Both ends are inclusive, so the length is one more than their difference.
  - id: b4
    answer: 'Math.max(best, length)'
    explanation: >-
      Separate sequences cannot be joined, so keep the longest instead of adding the lengths.
distractors:
  - 'set.contains(start + 1)'
  - '!set.contains(start - 1)'
  - 'end - start'
  - 'best + length'
approach:
  question: How can you tell, without sorting, that a number starts a sequence?
  concept: >-
    A sequence starts at a number whose predecessor is missing. Counting upward from those numbers
    alone visits each of the n values at most once, which keeps the nested loops linear.
  steps:
    - Add the values to a hash set.
    - Skip any value whose predecessor is in the set.
    - From the others, count upward until a number is missing.
    - Keep the largest count.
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
