statement: >-
  Pay exactly `amount`, from 0 to 10,000, with as few coins as possible. `coins`
  lists the positive denominations, and none ever runs out. Give the number of
  coins used; an amount that cannot be paid yields -1.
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
    explanation: One more than the amount exceeds any real coin count, and unlike the largest `int` it survives an addition.
  - id: b2
    answer: 'dp[0] = 0'
    explanation: Owing nothing takes no coins, and every other payment is built on that.
  - id: b3
    answer: 'coin <= i'
    explanation: A coin is usable unless it overpays, which includes settling the whole sum alone.
  - id: b4
    answer: 'dp[i - coin] + 1'
    explanation: Handing over this coin counts once, on top of the best way to pay the remainder.
  - id: b5
    answer: 'dp[amount] > amount'
    explanation: Even paying entirely in ones only equals the amount, so anything higher is the untouched sentinel.
distractors:
  - 'Integer.MAX_VALUE'
  - 'dp[0] = 1'
  - 'coin < i'
  - 'dp[i - coin]'
  - 'dp[amount] >= amount'
approach:
  question: Suppose that you knew the last coin handed over; what would be left to solve?
  concept: >-
    Grabbing the biggest coin can leave an awkward remainder, so all
    denominations deserve a try. Each leaves a smaller debt, whose optimum is
    already known if you solve the sums from the bottom up.
  steps:
    - Flag all positive sums as unpayable with an impossibly high count.
    - Visit the sums in rising order.
    - Test each denomination that fits as the final coin, keeping the lowest count.
    - Check whether the full amount lost its flag.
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
