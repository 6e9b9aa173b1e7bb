statement: >-
  Return all distinct subsets of `nums`, including the empty subset, in any order. `nums` may
  contain duplicates. Two subsets are the same if they contain the same values the same number of
  times.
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
    explanation: >-
      Skip a duplicate only when the equal value was already tried in this loop; the loop's first
      choice is always allowed.
  - id: b3
    answer: 'i + 1'
    explanation: >-
      The next choice comes after the element just added, which is at `i` and not necessarily at
      `start`.
  - id: b4
    answer: 'path.size() - 1'
    explanation: >-
      Given an `int`, `remove` takes an index, not a value, and the choice to undo is the last
      element.
distractors:
  - 'path'
  - 'i > 0'
  - 'start + 1'
  - 'nums[i]'
approach:
  question: At which point in the search do two branches become identical?
  concept: >-
    Duplicate subsets arise when equal values are tried at the same depth, so backtracking tries
    only the first of them. For n elements there are up to 2ⁿ subsets, each copied in linear time.
    The space bound excludes the output.
  steps:
    - Sort so that equal values are adjacent.
    - Add a copy of the current subset at the start of each call.
    - Try each later element, except a duplicate of the one just tried.
    - Add it, recurse, then remove it.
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
