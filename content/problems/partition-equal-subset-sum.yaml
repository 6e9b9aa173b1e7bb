statement: >-
  Return `true` if `nums` can be partitioned into two subsets with **equal sums**, with each element
  in exactly one subset. The array holds 1 to 200 integers, each from 1 to 100.
code: |
  boolean canPartition(int[] nums) {
    int total = Arrays.stream(nums).sum();
    if ({{b1}}) {
      return false;
    }
    int half = total / 2;
    // dp[s]: some subset sums to s.
    boolean[] dp = new boolean[half + 1];
    {{b2}};
    for (int x : nums) {
      for (int {{b3}}) {
        {{b4}};
      }
    }
    return dp[half];
  }
blanks:
  - id: b1
    answer: 'total % 2 != 0'
    explanation: An odd total has no equal halves, and integer division would hide that.
  - id: b2
    answer: 'dp[0] = true'
    explanation: >-
      The empty subset has sum 0, which is the only reachable sum before any number is processed.
  - id: b3
    answer: 's = half; s >= x; s--'
    explanation: >-
      Iterating downward reads only sums made without `x`, so it is used at most once, and the range
      includes `x` itself.
  - id: b4
    answer: 'dp[s] |= dp[s - x]'
    explanation: >-
      A sum is reachable with `x` or without it, so an existing `true` must not be overwritten.
distractors:
  - 'nums.length % 2 != 0'
  - 'dp[nums[0]] = true'
  - 's = x; s <= half; s++'
  - 's = half; s > x; s--'
  - 'dp[s] = dp[s - x]'
approach:
  question: If one subset sums to half the total, what must the rest sum to?
  concept: >-
    If a subset sums to half the total, so do the remaining elements, which makes this a 0/1
    knapsack with an exact target. Only the reachable sums matter, so each of the n numbers updates
    one array whose length is about half the total of all numbers.
  steps:
    - Reject an odd total.
    - Begin with zero as the only reachable sum.
    - For each number, go through the sums from high to low and mark those that it makes reachable.
    - Return whether half the total is reachable.
  timeComplexity: O(n · total)
  spaceComplexity: O(total)
tests:
  - input: { nums: [3, 1, 4, 2] }
    expected: true
    example: true
    trace: true
  - input: { nums: [2, 3, 7] }
    expected: false
    example: true
  - input: { nums: [1] }
    expected: false
  - input: { nums: [4] }
    expected: false
  - input: { nums: [6, 6] }
    expected: true
  - input: { nums: [1, 2] }
    expected: false
  - input: { nums: [1, 3] }
    expected: false
  - input: { nums: [5, 2, 3] }
    expected: true
  - input: { nums: [3, 3, 2, 2, 2] }
    expected: true
  - input: { nums: [1, 4, 1, 4] }
    expected: true
  - input: { nums: [100, 100, 100] }
    expected: false
trace:
  indexes:
    dp: [s]
