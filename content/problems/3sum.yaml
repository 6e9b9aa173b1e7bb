statement: >-
  Collect every triple of values, taken from three different indices of `nums`, that sums to zero.
  The same three values must not be reported twice. Order is free, and no value exceeds a million in
  magnitude.
code: |
  List<List<Integer>> threeSum(
      int[] nums) {
    Arrays.sort(nums);
    List<List<Integer>> triples =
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
          triples.add(List.of(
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
    return triples;
  }
blanks:
  - id: b1
    answer: 'first == nums[i - 1]'
    explanation: Looking backward skips a value only after it has had one turn with its copies available.
  - id: b2
    answer: 'i + 1'
    explanation: Searching strictly to the right prevents the anchor from being counted twice.
  - id: b3
    answer: 'nums[left] == second'
    explanation: Another copy of the middle value could only rebuild the triple just recorded.
  - id: b4
    answer: 'sum < 0'
    explanation: Moving the left pointer brings in a larger number, the cure for a total that is too low.
distractors:
  - 'first == nums[i + 1]'
  - 'i'
  - 'nums[left] == third'
  - 'sum > 0'
approach:
  question: Once one of the three numbers is fixed, what simpler problem remains?
  concept: >-
    Fixing the smallest number leaves a search for a pair with a known total. In a sorted array two
    pointers find all such pairs in one sweep, and repeats are easy to avoid because they are
    neighbors.
  steps:
    - Sort, then let each distinct value serve as the anchor.
    - Put a pointer at each end of the part to its right.
    - Raise the low end for a negative total, and lower the high end for a positive one.
    - On zero, record the triple and move past all copies of its middle value.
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
