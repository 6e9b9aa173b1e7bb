statement: >-
  Every element of `nums` is a color code: 0, 1 or 2. Put them in ascending order **in place**, with
  a single pass and no library sort.
code: |
  void sortColors(int[] nums) {
    int low = 0, mid = 0;
    int high = nums.length - 1;
    while ({{b1}}) {
      if (nums[mid] == 0) {
        swapCells(nums, {{b2}});
      } else if ({{b3}}) {
        mid++;
      } else {
        swapCells(nums, {{b4}});
      }
    }
  }

  void swapCells(
      int[] nums, int i, int j) {
    int saved = nums[i];
    nums[i] = nums[j];
    nums[j] = saved;
  }
blanks:
  - id: b1
    answer: 'mid <= high'
    explanation: The cell at `high` has not been examined, so it still needs a turn when the two indices meet.
  - id: b2
    answer: 'low++, mid++'
    explanation: What comes back from the front was already examined, which lets both indices advance.
  - id: b3
    answer: 'nums[mid] == 1'
    explanation: Only a 1 belongs in the middle region and can stay where it is.
  - id: b4
    answer: 'mid, high--'
    explanation: An unknown color arrives from the back, and `mid` must wait to inspect it.
distractors:
  - 'mid < high'
  - 'low++, mid'
  - 'nums[mid] == 2'
  - 'mid++, high--'
approach:
  question: If the zeros go to the front and the twos to the back, where do the ones end up?
  concept: >-
    Three indices divide the array into zeros, ones, unexamined cells and twos. Every move takes one
    cell out of the unexamined region while the other three stay pure. This is the Dutch national
    flag partition.
  steps:
    - Look at the first unexamined cell.
    - Exchange a zero with the cell just after the known zeros.
    - Step over a one.
    - Send a two to the back and inspect its replacement.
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
