statement: >-
  Count the index pairs `i < j` for which `nums[i]` is **more than twice** `nums[j]`. Elements can
  be any `int`, and there are at most 50,000 of them. You may reorder the array.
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
    explanation: Doubling an `int` can overflow, and `2L` makes the multiplication use `long`.
  - id: b3
    answer: 'count += j'
    explanation: >-
      The first `j` elements of `right` all pair with `left[i]`, including those found for earlier,
      smaller elements.
  - id: b4
    answer: 'j == right.length'
    explanation: >-
      When `right` is exhausted, take from `left`; checking this first keeps `right[j]` in bounds.
  - id: b5
    answer: 'left[i] <= right[j]'
    explanation: >-
      The merge must produce ascending order, so it takes the smaller element, with no doubling.
distractors:
  - 'n <= 2'
  - 'left[i] > 2 * right[j]'
  - 'count++'
  - 'i == left.length'
  - 'left[i] > right[j]'
approach:
  question: How quickly could you count the pairs that cross the middle if both halves were sorted?
  concept: >-
    Sorting within a half does not change which pairs cross between the halves. A larger left value
    pairs with every right value that a smaller one does, so two pointers count those pairs in
    linear time. Merge sort supplies the sorted halves, in log n levels for n elements.
  steps:
    - Split the array, then count and sort each half recursively.
    - For each left value, advance past the right values that are less than half of it.
    - Add the number of right values passed so far.
    - Merge the halves in sorted order.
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
