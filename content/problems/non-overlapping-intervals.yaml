statement: >-
  Delete as few `[start, end]` intervals as possible so that the rest do not overlap, and return the
  number deleted. Merely touching is fine. Each start is below its end, and coordinates can be
  negative.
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
    explanation: An early start says little, as one long interval can block many, but an early end always frees room.
  - id: b2
    answer: 'Integer.MIN_VALUE'
    explanation: Nothing is occupied yet, not even the negative part of the number line.
  - id: b3
    answer: 'interval[0] >= lastEnd'
    explanation: Equality passes because two intervals are allowed to touch.
  - id: b4
    answer: 'interval[1]'
    explanation: Accepting an interval occupies the line up to its right endpoint.
  - id: b5
    answer: 'intervals.length - kept'
    explanation: The loop counted survivors, while the question asks about the others.
distractors:
  - 'a[0], b[0]'
  - '0'
  - 'intervals[0][1]'
  - 'interval[0] > lastEnd'
  - 'interval[0]'
approach:
  question: Of two intervals that clash, which one leaves more room for the rest?
  concept: >-
    Deleting the fewest is the same as keeping the most. Any valid selection stays valid if its first
    interval is replaced by the one that finishes soonest, so that greedy choice is always safe.
  steps:
    - Rank the intervals by where they finish.
    - Accept each one that stays clear of the last accepted.
    - Subtract the number accepted from the total.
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
