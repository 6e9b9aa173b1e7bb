statement: >-
  Bars of width 1 stand side by side, with the non-negative sizes listed in `heights`. How large is
  the area of the biggest upright rectangle that fits entirely inside them? That area fits in an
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
      One extra round with a bar of height 0 closes the rectangles that reach the right edge.
  - id: b2
    answer: 'heights[stack.peek()]'
    explanation: >-
      The tallest open bar is inspected without removing it, because it may yet extend further.
  - id: b3
    answer: 'heights[stack.pop()]'
    explanation: >-
      Removing the finished bar gives its height and uncovers the bar that bounds it on the left.
  - id: b4
    answer: 'i - left - 1'
    explanation: >-
      The rectangle lies strictly between its two boundaries, so neither of them is counted.
  - id: b5
    answer: 'stack.push(i)'
    explanation: An index gives both a height and a position, and widths need the position.
distractors:
  - 'i < n'
  - 'heights[i - 1]'
  - 'i - left'
  - 'i - left + 1'
  - 'stack.push(bar)'
approach:
  question: If one bar sets the height, how far can its rectangle stretch each way?
  concept: >-
    A rectangle spreads until a shorter bar blocks it on either side. On a stack of bars that never
    decrease in height, the bar that forces a removal is the right boundary and the one underneath
    is the left. Every bar is thus measured once, at the moment it leaves.
  steps:
    - Go through the bars, ending with an imaginary one of height zero.
    - While the new bar is shorter than the top of the stack, take the top off.
    - Multiply its height by the gap between the new top and the new bar.
    - Remember the greatest product, then stack the position of the new bar.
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
