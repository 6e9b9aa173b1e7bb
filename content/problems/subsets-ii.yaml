statement: >-
  Generate all subsets of `nums`, the empty one included, in any order. The array can contain equal
  values, yet two subsets with the same values in the same quantities count as one.
code: |
  List<List<Integer>> subsetsWithDup(
      int[] nums) {
    Arrays.sort(nums);
    List<List<Integer>> result =
        new ArrayList<>();
    addSubsets(nums, 0,
        new ArrayList<>(), result);
    return result;
  }

  void addSubsets(int[] nums, int start,
      List<Integer> path,
      List<List<Integer>> result) {
    result.add({{b1}});
    int n = nums.length;
    for (int i = start; i < n; i++) {
      if ({{b2}}
          && nums[i] == nums[i - 1]) {
        continue;
      }
      path.add(nums[i]);
      addSubsets(nums, {{b3}},
          path, result);
      path.remove({{b4}});
    }
  }
blanks:
  - id: b1
    answer: 'new ArrayList<>(path)'
    explanation: Without a copy, every stored subset would be the same list, and it ends up empty.
  - id: b2
    answer: 'i > start'
    explanation: A duplicate may follow its twin into the subset, but may not replace it at the same depth.
  - id: b3
    answer: 'i + 1'
    explanation: Further picks come from beyond the element just taken, wherever this loop began.
  - id: b4
    answer: 'path.size() - 1'
    explanation: Given an `int`, `remove` works by index, and the pick to undo is the final one.
distractors:
  - 'path'
  - 'i > 0'
  - 'start + 1'
  - 'nums[i]'
approach:
  question: At which point in the search do two branches become identical?
  concept: >-
    Duplicates arise when equal values are tried for the same position of a subset. Allowing only the
    first of them at each depth gives every subset a single route through the recursion.
  steps:
    - Bring equal values together by sorting.
    - Snapshot the current selection on entering each call.
    - Try each later element, except a repeat of the one just tried.
    - Explore with it included, then take it out again.
  timeComplexity: O(n · 2ⁿ)
  spaceComplexity: O(n)
judge:
  comparator: unorderedDeep
tests:
  - input: { nums: [4, 4] }
    expected: [[], [4], [4, 4]]
    example: true
  - input: { nums: [5, 3, 5] }
    expected: [[], [3], [3, 5], [3, 5, 5], [5], [5, 5]]
    trace: true
  - input: { nums: [7] }
    expected: [[], [7]]
  - input: { nums: [2, 1] }
    expected: [[], [1], [1, 2], [2]]
  - input: { nums: [6, 6, 6] }
    expected: [[], [6], [6, 6], [6, 6, 6]]
  - input: { nums: [1, 4, 8] }
    expected: [[], [1], [1, 4], [1, 4, 8], [1, 8], [4], [4, 8], [8]]
  - input: { nums: [0, -2, -2] }
    expected: [[], [-2], [-2, -2], [-2, -2, 0], [-2, 0], [0]]
  - input: { nums: [9, 3, 9, 3] }
    expected: [[], [3], [3, 3], [3, 3, 9], [3, 3, 9, 9], [3, 9], [3, 9, 9], [9], [9, 9]]
trace:
  indexes:
    nums: [start, i]
