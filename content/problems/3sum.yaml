statement: >-
  Return all unique triplets of values, taken from three different indices of `nums`, that sum to
  zero. The triplets, and the values within each, may be in any order. Values may repeat and lie
  between -10⁶ and 10⁶.
code: |
  List<List<Integer>> threeSum(
      int[] nums) {
    Arrays.sort(nums);
    List<List<Integer>> triplets =
        new ArrayList<>();
    int n = nums.length;
    for (int i = 0; i < n - 2; i++) {
      int first = nums[i];
      if (i > 0
          && {{b1}}) {
        continue;
      }
      int left = {{b2}};
      int right = n - 1;
      while (left < right) {
        int second = nums[left];
        int third = nums[right];
        int sum = first + second + third;
        if (sum == 0) {
          triplets.add(List.of(
              first, second, third));
          while (left < right &&
              {{b3}}) {
            left++;
          }
        } else if ({{b4}}) {
          left++;
        } else {
          right--;
        }
      }
    }
    return triplets;
  }
blanks:
  - id: b1
    answer: 'first == nums[i - 1]'
    explanation: >-
      Skip a value only after its first copy has been tried; comparing with the next element can
      miss triplets that use two copies.
  - id: b2
    answer: 'i + 1'
    explanation: Starting after `i` prevents the same element from being used twice.
  - id: b3
    answer: 'nums[left] == second'
    explanation: Another copy of the second value would only repeat the triplet just recorded.
  - id: b4
    answer: 'sum < 0'
    explanation: >-
      Advancing `left` moves toward larger values, which helps only when the sum is too small.
distractors:
  - 'first == nums[i + 1]'
  - 'i'
  - 'nums[left] == third'
  - 'sum > 0'
approach:
  question: Once one of the three numbers is fixed, what simpler problem remains?
  concept: >-
    Fixing the smallest number leaves a search for a pair with a known sum. In a sorted array two
    pointers find all such pairs in one pass, repeated for each of the n elements. Duplicates are
    adjacent, so they are easy to skip.
  steps:
    - Sort, then fix each distinct value as the first number.
    - Put a pointer at each end of the part to its right.
    - Move the left pointer for a negative sum, and the right pointer for a positive one.
    - On zero, record the triplet and skip all copies of its second value.
  timeComplexity: O(n²)
  spaceComplexity: O(log n)
judge:
  comparator: unorderedDeep
tests:
  - input: { nums: [4, -2, 0, -2, 2] }
    expected: [[-2, -2, 4], [-2, 0, 2]]
    example: true
    trace: true
  - input: { nums: [0, 0, 0] }
    expected: [[0, 0, 0]]
  - input: { nums: [1, 2, 3] }
    expected: []
  - input: { nums: [-1, 2, 5] }
    expected: []
  - input: { nums: [0, 0, 0, 0] }
    expected: [[0, 0, 0]]
  - input: { nums: [-3, 1, 2] }
    expected: [[-3, 1, 2]]
  - input: { nums: [-4, 1, 1, 3, 3] }
    expected: [[-4, 1, 3]]
  - input: { nums: [-5, 0, 1, 2, 3, 4] }
    expected: [[-5, 1, 4], [-5, 2, 3]]
  - input: { nums: [-6, -3, -3, 0, 3, 3, 6, 9] }
    expected: [[-6, -3, 9], [-6, 0, 6], [-6, 3, 3], [-3, -3, 6], [-3, 0, 3]]
  - input: { nums: [1000000, -1000000, 0] }
    expected: [[-1000000, 0, 1000000]]
trace:
  indexes:
    nums: [i, left, right]
