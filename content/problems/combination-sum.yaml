statement: >-
  `candidates` holds distinct positive integers. Return all unique combinations of them that sum to
  the positive `target`, in any order. Each candidate may be used **any number of times**.
  Combinations that differ only in order are the same.
code: |
  List<List<Integer>> combinationSum(
      int[] candidates, int target) {
    List<List<Integer>> result =
        new ArrayList<>();
    findSums(candidates, 0, target,
        new ArrayList<>(), result);
    return result;
  }

  void findSums(int[] candidates,
      int i, int remaining,
      List<Integer> path,
      List<List<Integer>> result) {
    if ({{b1}}) {
      result.add(new ArrayList<>(path));
      return;
    }
    if (i == candidates.length
        || {{b2}}) {
      return;
    }
    int value = candidates[i];
    path.add(value);
    findSums(candidates,
        {{b3}},
        path, result);
    path.remove(path.size() - 1);
    findSums(candidates,
        {{b4}},
        path, result);
  }
blanks:
  - id: b1
    answer: 'remaining == 0'
    explanation: When nothing remains, the chosen numbers sum to exactly the target.
  - id: b2
    answer: 'remaining < 0'
    explanation: >-
      All candidates are positive, so a sum that exceeds the target can never come back down to it.
  - id: b3
    answer: 'i, remaining - value'
    explanation: >-
      Keeping `i` allows this candidate again, while restarting at 0 would produce the same
      combination in other orders.
  - id: b4
    answer: 'i + 1, remaining'
    explanation: >-
      Skipping a candidate moves on to the next index and leaves the remaining sum unchanged.
distractors:
  - 'remaining > 0'
  - 'i + 1, remaining - value'
  - '0, remaining - value'
  - 'i, remaining'
approach:
  question: How do you allow repeats without also producing every reordering?
  concept: >-
    Decide how many copies of one candidate to use before considering the next, and never return to
    an earlier one. Each call branches twice, to a depth of at most d: the number of candidates plus
    the quotient of the target and the smallest candidate.
  steps:
    - Record the combination when its sum equals the target.
    - Backtrack when the sum exceeds the target or no candidates are left.
    - In one branch, add the current candidate and keep it available.
    - In the other, skip to the next candidate.
  timeComplexity: O(2^d)
  spaceComplexity: O(d)
judge:
  comparator: unorderedDeep
tests:
  - input: { candidates: [2, 4, 5], target: 6 }
    expected: [[2, 2, 2], [2, 4]]
    example: true
  - input: { candidates: [2, 4], target: 4 }
    expected: [[2, 2], [4]]
    trace: true
  - input: { candidates: [3], target: 3 }
    expected: [[3]]
  - input: { candidates: [3], target: 9 }
    expected: [[3, 3, 3]]
  - input: { candidates: [5], target: 2 }
    expected: []
  - input: { candidates: [4, 6], target: 9 }
    expected: []
  - input: { candidates: [1, 2], target: 3 }
    expected: [[1, 1, 1], [1, 2]]
  - input: { candidates: [7, 3, 2], target: 10 }
    expected: [[2, 2, 2, 2, 2], [2, 2, 3, 3], [3, 7]]
  - input: { candidates: [9, 1], target: 1 }
    expected: [[1]]
trace:
  indexes:
    candidates: [i]
