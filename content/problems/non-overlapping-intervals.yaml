statement: >-
  Return the minimum number of `[start, end]` intervals to remove so that the rest do not overlap.
  Intervals that only share an endpoint do not overlap. Each start is less than its end, and both
  can be negative.
code: |
  int eraseOverlapIntervals(
      int[][] intervals) {
    Arrays.sort(intervals, (a, b) ->
        Integer.compare({{b1}}));
    int kept = 0;
    int lastEnd = {{b2}};
    for (int[] interval : intervals) {
      if ({{b3}}) {
        kept++;
        lastEnd = {{b4}};
      }
    }
    return {{b5}};
  }
blanks:
  - id: b1
    answer: 'a[1], b[1]'
    explanation: >-
      Sorting by end keeps the interval that leaves the most room; the earliest start may belong to
      one that overlaps many.
  - id: b2
    answer: 'Integer.MIN_VALUE'
    explanation: >-
      The first interval must always be kept and counted, even when its start is negative.
  - id: b3
    answer: 'interval[0] >= lastEnd'
    explanation: An interval may start exactly where the last kept one ends, so equality passes.
  - id: b4
    answer: 'interval[1]'
    explanation: The next kept interval must not start before this one ends, so store the end.
  - id: b5
    answer: 'intervals.length - kept'
    explanation: The loop counts the intervals that are kept, and the result is the number removed.
distractors:
  - 'a[0], b[0]'
  - '0'
  - 'intervals[0][1]'
  - 'interval[0] > lastEnd'
  - 'interval[0]'
approach:
  question: Of two intervals that overlap, which one leaves more room for the rest?
  concept: >-
    Removing the fewest of the n intervals is the same as keeping the most. Any valid selection
    stays valid if its first interval is replaced by the one that ends earliest, so that greedy
    choice is always safe.
  steps:
    - Sort the intervals by end.
    - Keep each one that does not overlap the last one kept.
    - Subtract the number kept from the total.
  timeComplexity: O(n log n)
  spaceComplexity: O(n)
tests:
  - input: { intervals: [[1, 8], [2, 4], [4, 6]] }
    expected: 1
    example: true
  - input: { intervals: [[1, 3], [2, 5], [6, 9], [3, 6]] }
    expected: 1
    trace: true
  - input: { intervals: [[2, 5]] }
    expected: 0
  - input: { intervals: [[0, 4], [4, 7]] }
    expected: 0
  - input: { intervals: [[1, 5], [3, 8]] }
    expected: 1
  - input: { intervals: [[1, 2], [3, 6], [4, 7]] }
    expected: 1
  - input: { intervals: [[-6, -3], [-2, 1]] }
    expected: 0
  - input: { intervals: [[3, 6], [3, 6], [3, 6]] }
    expected: 2
  - input: { intervals: [[0, 9], [1, 8], [2, 7], [3, 6]] }
    expected: 3
  - input: { intervals: [[0, 2147483647], [-2147483648, -5]] }
    expected: 0
