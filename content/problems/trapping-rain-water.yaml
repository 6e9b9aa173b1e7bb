statement: >-
  `height` describes a landscape of bars, each one unit wide and zero or more tall. Rain fills the dips
  between them and drains off both ends. Work out how many units of water remain; the amount fits in
  an `int`.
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
    explanation: The side with the lower wall has a known water level, whatever stands in the unexplored middle.
  - id: b2
    answer: 'leftMax - height[left]'
    explanation: Water rises to the left wall here, and the bar itself takes up the bottom of that column.
  - id: b3
    answer: 'left++'
    explanation: That column is settled, so its pointer steps toward the center.
  - id: b4
    answer: 'rightMax - height[right]'
    explanation: Anything above the right wall would spill over it, which caps the depth on this bar.
  - id: b5
    answer: 'right--'
    explanation: Leaving the bar that was just measured keeps its water from being added again.
distractors:
  - 'height[left] < leftMax'
  - 'rightMax - height[left]'
  - 'leftMax - height[right]'
  - 'height[left] - leftMax'
approach:
  question: What decides how high the water stands above a single bar?
  concept: >-
    The level over a bar is the lower of the tallest walls on its two sides. You do not need the
    exact height of the taller wall, only proof that it is taller, and scanning from both ends always
    provides that proof for one side.
  steps:
    - Begin at the two outermost bars.
    - Update the tallest wall met from each direction.
    - On the side with the lower wall, add the depth between wall and bar.
    - Bring that side inward until the two meet.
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
