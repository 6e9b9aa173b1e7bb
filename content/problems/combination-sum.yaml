statement: >-
  Using the distinct positive numbers in `candidates`, each **as often as you like**, list every way
  to reach the positive total `target`. Rearranging the same numbers does not make a new way.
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
    explanation: With nothing left to cover, the chosen numbers hit the target exactly.
  - id: b2
    answer: 'remaining < 0'
    explanation: Positive numbers can never repair an overshoot.
  - id: b3
    answer: 'i, remaining - value'
    explanation: Holding the index still is what permits the same candidate to be taken again.
  - id: b4
    answer: 'i + 1, remaining'
    explanation: Declining a candidate costs nothing and retires it for the rest of this branch.
distractors:
  - 'remaining > 0'
  - 'i + 1, remaining - value'
  - '0, remaining - value'
  - 'i, remaining'
approach:
  question: How do you allow repeats without also producing every reordering?
  concept: >-
    Decide how many copies of one candidate to use before considering the next, and never go back.
    A branch is at most d decisions deep, where d is the number of candidates plus the target divided
    by the smallest of them.
  steps:
    - Save the combination when it matches the target.
    - Abandon it after an overshoot or when the candidates run out.
    - In one branch, take the current candidate and leave it on offer.
    - In the other, move on without it.
  timeComplexity: O(2ᵈ)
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
