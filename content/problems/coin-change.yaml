statement: >-
  Return the fewest coins that sum to exactly `amount`, or `-1` if that is impossible. `coins` lists
  positive denominations, each of which can be used any number of times. `amount` is from 0 to
  10,000.
code: |
  int coinChange(
      int[] coins, int amount) {
    // dp[i]: fewest coins that sum to i.
    int[] dp = new int[amount + 1];
    Arrays.fill(dp, {{b1}});
    {{b2}};
    for (int i = 1; i <= amount; i++) {
      for (int coin : coins) {
        if ({{b3}}) {
          dp[i] = Math.min(dp[i],
              {{b4}});
        }
      }
    }
    if ({{b5}}) {
      return -1;
    }
    return dp[amount];
  }
blanks:
  - id: b1
    answer: 'dp.length'
    explanation: >-
      The length is `amount + 1`, which exceeds any real coin count and, unlike `Integer.MAX_VALUE`,
      does not overflow when 1 is added.
  - id: b2
    answer: 'dp[0] = 0'
    explanation: An amount of 0 needs no coins, which is the base case for every other amount.
  - id: b3
    answer: 'coin <= i'
    explanation: A coin can be used if it does not exceed `i`, including when it equals `i`.
  - id: b4
    answer: 'dp[i - coin] + 1'
    explanation: >-
      This coin counts as one, in addition to the fewest coins for the remaining `i - coin`.
  - id: b5
    answer: 'dp[amount] > amount'
    explanation: >-
      A real result is at most `amount`, reached with coins of 1, so only a larger value means
      impossible.
distractors:
  - 'Integer.MAX_VALUE'
  - 'dp[0] = 1'
  - 'coin < i'
  - 'dp[i - coin]'
  - 'dp[amount] >= amount'
approach:
  question: If you knew the last coin used, which subproblem would remain?
  concept: >-
    Greedily taking the largest coin is not always optimal, so each sum up to the amount tries all n
    denominations as its last coin. Each choice leaves a smaller sum, which is already solved when
    sums are computed bottom-up.
  steps:
    - Initialize every positive sum with a sentinel larger than any real count.
    - Process the sums in increasing order.
    - Try each denomination that fits as the last coin, keeping the lowest count.
    - Return the count for the amount, or -1 if it is still the sentinel.
  timeComplexity: O(n · amount)
  spaceComplexity: O(amount)
tests:
  - input: { coins: [1, 3, 4], amount: 6 }
    expected: 2
    example: true
    trace: true
  - input: { coins: [4, 6], amount: 7 }
    expected: -1
    example: true
  - input: { coins: [5], amount: 0 }
    expected: 0
  - input: { coins: [1], amount: 3 }
    expected: 3
  - input: { coins: [7], amount: 7 }
    expected: 1
  - input: { coins: [9], amount: 2 }
    expected: -1
  - input: { coins: [5, 3], amount: 9 }
    expected: 3
  - input: { coins: [25, 1, 10], amount: 41 }
    expected: 5
  - input: { coins: [2147483647, 2], amount: 4 }
    expected: 2
trace:
  indexes:
    dp: [i]
