statement: >-
  Two players share out all of `nums`, with each number going to exactly one of
  them. Is there a deal that gives both the same sum? The array holds 1 to 200
  numbers, each from 1 to 100.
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
    explanation: Until a number is dealt, the empty subset is the only one available.
  - id: b3
    answer: 's = half; s >= x; s--'
    explanation: Going downward reads only sums made without this number, so it is never spent twice.
  - id: b4
    answer: 'dp[s] |= dp[s - x]'
    explanation: Taking the number opens new sums, but those reachable without it must be preserved.
distractors:
  - 'nums.length % 2 != 0'
  - 'dp[nums[0]] = true'
  - 's = x; s <= half; s++'
  - 's = half; s > x; s--'
  - 'dp[s] = dp[s - x]'
approach:
  question: If one player's share is right, does the other's need checking?
  concept: >-
    Whatever is left after picking half the total is the other half, so this is
    a 0/1 knapsack with an exact target. Subsets with equal sums are
    interchangeable, and tracking the sums is far cheaper than listing the
    subsets.
  steps:
    - Rule out a total that cannot be halved.
    - Begin with zero as the one attainable sum.
    - Offer each number to the attainable sums, from the highest down, and mark the results.
    - Ask whether half the total got marked.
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
