statement: >-
  Every element of `nums` is a color code: 0, 1 or 2. Sort the array in ascending order **in
  place**, in a single pass and without a library sort.
code: |
  void sortColors(int[] nums) {
    int low = 0, mid = 0;
    int high = nums.length - 1;
    while ({{b1}}) {
      if (nums[mid] == 0) {
        swapElements(nums, {{b2}});
      } else if ({{b3}}) {
        mid++;
      } else {
        swapElements(nums, {{b4}});
      }
    }
  }

  void swapElements(
      int[] nums, int i, int j) {
    int saved = nums[i];
    nums[i] = nums[j];
    nums[j] = saved;
  }
blanks:
  - id: b1
    answer: 'mid <= high'
    explanation: >-
      The element at `high` has not been examined, so the loop must also run when the two indices
      are equal.
  - id: b2
    answer: 'low++, mid++'
    explanation: The swap leaves an already examined value at `mid`, so both indices advance.
  - id: b3
    answer: 'nums[mid] == 1'
    explanation: Only a 1 belongs in the middle region and can stay where it is.
  - id: b4
    answer: 'mid, high--'
    explanation: >-
      The value swapped in from `high` has not been examined, so `mid` must not advance yet.
distractors:
  - 'mid < high'
  - 'low++, mid'
  - 'nums[mid] == 2'
  - 'mid++, high--'
approach:
  question: If the zeros go to the front and the twos to the back, where do the ones end up?
  concept: >-
    Three indices divide the array into zeros, ones, unexamined elements and twos. Each iteration
    shrinks the unexamined region by one, so n elements take n iterations. This is the Dutch
    national flag partition.
  steps:
    - Read the first unexamined element.
    - Swap a zero with the element just after the known zeros.
    - Leave a one where it is.
    - Swap a two with the last unexamined element.
    - Stop when nothing is left unexamined.
  timeComplexity: O(n)
  spaceComplexity: O(1)
judge:
  resultParameter: nums
tests:
  - input: { nums: [1, 2, 0, 2, 1, 0] }
    expected: [0, 0, 1, 1, 2, 2]
    example: true
    trace: true
  - input: { nums: [2] }
    expected: [2]
  - input: { nums: [1, 0] }
    expected: [0, 1]
  - input: { nums: [2, 1] }
    expected: [1, 2]
  - input: { nums: [1, 2, 0] }
    expected: [0, 1, 2]
  - input: { nums: [0, 0, 0] }
    expected: [0, 0, 0]
  - input: { nums: [0, 1, 2] }
    expected: [0, 1, 2]
  - input: { nums: [2, 2, 1, 0, 0] }
    expected: [0, 0, 1, 2, 2]
  - input: { nums: [0, 2, 0, 2] }
    expected: [0, 0, 2, 2]
trace:
  indexes:
    nums: [low, mid, high, i, j]
