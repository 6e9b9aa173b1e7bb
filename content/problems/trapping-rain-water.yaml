statement: >-
  `height` lists the non-negative heights of adjacent bars, each one unit wide. Rain collects
  between taller bars and drains off both ends. Return the total units of trapped water, which fits
  in an `int`.
code: |
  int trap(int[] height) {
    int left = 0;
    int right = height.length - 1;
    int leftMax = 0, rightMax = 0;
    int water = 0;
    while (left < right) {
      leftMax = Math.max(
          leftMax, height[left]);
      rightMax = Math.max(
          rightMax, height[right]);
      if ({{b1}}) {
        water +=
            {{b2}};
        {{b3}};
      } else {
        water +=
            {{b4}};
        {{b5}};
      }
    }
    return water;
  }
blanks:
  - id: b1
    answer: 'leftMax < rightMax'
    explanation: >-
      The smaller of the two maximums sets the water level on its side, whatever the bars in between
      are.
  - id: b2
    answer: 'leftMax - height[left]'
    explanation: >-
      The water above the left bar is the level, `leftMax`, minus the height of that same bar.
  - id: b3
    answer: 'left++'
    explanation: The left bar has been counted, so the left pointer is the one that moves inward.
  - id: b4
    answer: 'rightMax - height[right]'
    explanation: In this branch `rightMax` is the level, and the bar being counted is the right one.
  - id: b5
    answer: 'right--'
    explanation: >-
      The right bar has been counted, and moving past it keeps its water from being added again.
distractors:
  - 'height[left] < leftMax'
  - 'rightMax - height[left]'
  - 'leftMax - height[right]'
  - 'height[left] - leftMax'
approach:
  question: What decides how high the water stands above a single bar?
  concept: >-
    The water level over a bar is the smaller of the maximum heights to its left and right. The
    exact value of the larger maximum does not matter. With two pointers, the side with the smaller
    maximum so far always has a known level, so one pass covers the n bars.
  steps:
    - Start with a pointer at each end.
    - Update the maximum height seen from each side.
    - On the side with the smaller maximum, add that maximum minus the bar's height.
    - Move that pointer inward, and repeat until the two meet.
  timeComplexity: O(n)
  spaceComplexity: O(1)
tests:
  - input: { height: [3, 0, 2, 5, 1, 4] }
    expected: 7
    example: true
    trace: true
  - input: { height: [7] }
    expected: 0
  - input: { height: [2, 6] }
    expected: 0
  - input: { height: [2, 0, 5] }
    expected: 2
  - input: { height: [5, 1, 3] }
    expected: 2
  - input: { height: [4, 0, 4] }
    expected: 4
  - input: { height: [0, 0, 0] }
    expected: 0
  - input: { height: [1, 3, 6, 2] }
    expected: 0
  - input: { height: [6, 4, 2, 1] }
    expected: 0
  - input: { height: [2, 1, 6, 0, 3, 6, 0, 1] }
    expected: 11
trace:
  indexes:
    height: [left, right]
