statement: >-
  `heights` lists the non-negative heights of the bars of a histogram, each of width 1. Return the
  area of the largest axis-aligned rectangle that fits inside the histogram. That area fits in an
  `int`.
code: |
  int largestRectangleArea(
      int[] heights) {
    int n = heights.length;
    Deque<Integer> stack =
        new ArrayDeque<>();
    int best = 0;
    for (int i = 0; {{b1}}; i++) {
      int bar = i == n ? 0 : heights[i];
      while (!stack.isEmpty() && bar
          < {{b2}}) {
        int height =
            {{b3}};
        int left = stack.isEmpty()
            ? -1 : stack.peek();
        int width = {{b4}};
        int area = height * width;
        best = Math.max(best, area);
      }
      {{b5}};
    }
    return best;
  }
blanks:
  - id: b1
    answer: 'i <= n'
    explanation: >-
      One extra iteration with height 0 pops the bars whose rectangles reach the right edge.
  - id: b2
    answer: 'heights[stack.peek()]'
    explanation: >-
      Compare with the current top of the stack without popping it, because its rectangle may extend
      further.
  - id: b3
    answer: 'heights[stack.pop()]'
    explanation: Popping gives the rectangle's height and exposes the index of its left boundary.
  - id: b4
    answer: 'i - left - 1'
    explanation: >-
      The rectangle lies strictly between its two boundaries, so neither of them is counted.
  - id: b5
    answer: 'stack.push(i)'
    explanation: >-
      The stack must hold indices, because an index gives both the height and the position needed
      for the width.
distractors:
  - 'i < n'
  - 'heights[i - 1]'
  - 'i - left'
  - 'i - left + 1'
  - 'stack.push(bar)'
approach:
  question: If one bar sets the height, how far can its rectangle stretch each way?
  concept: >-
    A bar's rectangle extends to the nearest shorter bar on each side. On a monotonic stack of
    non-decreasing heights, the bar that causes a pop is the right boundary and the entry underneath
    is the left. Each of the n bars is pushed once and popped at most once.
  steps:
    - Scan the bars, ending with a sentinel of height zero.
    - While the current bar is shorter than the top of the stack, pop the top.
    - Multiply its height by the number of bars between the new top and the current bar.
    - Track the maximum area, then push the current index.
  timeComplexity: O(n)
  spaceComplexity: O(n)
tests:
  - input: { heights: [1, 4, 6, 5, 2] }
    expected: 12
    example: true
    trace: true
  - input: { heights: [7] }
    expected: 7
  - input: { heights: [0] }
    expected: 0
  - input: { heights: [3, 3, 3] }
    expected: 9
  - input: { heights: [1, 2, 3, 4] }
    expected: 6
  - input: { heights: [5, 4, 2, 1] }
    expected: 8
  - input: { heights: [3, 2, 3] }
    expected: 6
  - input: { heights: [4, 0, 3, 2] }
    expected: 4
  - input: { heights: [2, 6, 3, 3, 1, 2] }
    expected: 9
  - input: { heights: [1, 5, 1, 1, 1, 1] }
    expected: 6
  - input: { heights: [2, 9, 4, 2, 2] }
    expected: 10
  - input: { heights: [1000000000, 1000000000] }
    expected: 2000000000
trace:
  indexes:
    heights: [left, i]
