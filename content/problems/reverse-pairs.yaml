statement: >-
  Count the pairs in `nums` whose earlier element is **more than twice** the later one. Elements
  span the whole `int` range, and there are at most 50,000 of them. Reordering the array is allowed.
code: |
  int reversePairs(int[] nums) {
    int n = nums.length;
    if ({{b1}}) {
      return 0;
    }
    int mid = n / 2;
    int[] left =
        Arrays.copyOfRange(nums, 0, mid);
    int[] right =
        Arrays.copyOfRange(nums, mid, n);
    int count = reversePairs(left);
    count += reversePairs(right);
    int j = 0;
    for (int i = 0; i < mid; i++) {
      while (j < right.length &&
          {{b2}}) {
        j++;
      }
      {{b3}};
    }
    mergeHalves(nums, left, right);
    return count;
  }

  void mergeHalves(int[] nums,
      int[] left, int[] right) {
    int i = 0, j = 0;
    for (int k = 0; k < nums.length; k++) {
      if ({{b4}} ||
          (i < left.length &&
          {{b5}})) {
        nums[k] = left[i++];
      } else {
        nums[k] = right[j++];
      }
    }
  }
blanks:
  - id: b1
    answer: 'n < 2'
    explanation: Two elements can already form a pair, so only shorter arrays end the recursion.
  - id: b2
    answer: 'left[i] > 2L * right[j]'
    explanation: Doubling in `long` arithmetic keeps a huge value from wrapping around to the opposite sign.
  - id: b3
    answer: 'count += j'
    explanation: All the right-half values passed so far pair with this element, including those passed for smaller ones.
  - id: b4
    answer: 'j == right.length'
    explanation: An exhausted right half leaves the left half as the only source.
  - id: b5
    answer: 'left[i] <= right[j]'
    explanation: The caller relies on plain ascending order, so doubling plays no part in the merge.
distractors:
  - 'n <= 2'
  - 'left[i] > 2 * right[j]'
  - 'count++'
  - 'i == left.length'
  - 'left[i] > right[j]'
approach:
  question: How quickly could you count the pairs that cross the middle if both halves were sorted?
  concept: >-
    Sorting within a half does not change which pairs cross between the halves. With both in order,
    a bigger left value inherits every partner of a smaller one, so one forward sweep counts them
    all. Merge sort supplies the sorted halves at every level.
  steps:
    - Split the array, then count and sort each half recursively.
    - For each left value, advance through the right values that are under half of it.
    - Credit that value with everything passed.
    - Merge the halves for the level above.
  timeComplexity: O(n log n)
  spaceComplexity: O(n)
tests:
  - input: { nums: [9, 4, 7, 1] }
    expected: 4
    example: true
    trace: true
  - input: { nums: [5] }
    expected: 0
  - input: { nums: [3, 1] }
    expected: 1
  - input: { nums: [4, 2] }
    expected: 0
  - input: { nums: [-3, -3] }
    expected: 1
  - input: { nums: [1, 2, 3, 4] }
    expected: 0
  - input: { nums: [31, 15, 7, 3, 1] }
    expected: 10
  - input: { nums: [6, -2, 0, 11, 3, -5, 8, 1] }
    expected: 12
  - input: { nums: [1, 2000000000] }
    expected: 0
  - input: { nums: [0, -2147483648] }
    expected: 1
  - input: { nums: [2147483647, 2147483647] }
    expected: 0
trace:
  indexes:
    nums: [k]
    left: [i]
    right: [j]
