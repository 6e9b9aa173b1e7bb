statement: >-
  There are `n` cities, at most 100, numbered from 0. Each one-way flight is `[from, to, price]`,
  with a price from 1 to 10,000. Return the cheapest price from `src` to a different city `dst` with
  at most `k` intermediate stops, or `-1` if there is no such route.
code: |
  static final int INF =
      Integer.MAX_VALUE;

  int findCheapestPrice(
      int n, int[][] flights,
      int src, int dst, int k) {
    int[] cost = new int[n];
    Arrays.fill(cost, INF);
    {{b1}};
    for (int i = 0; {{b2}}; i++) {
      int[] next = {{b3}};
      for (int[] flight : flights) {
        int from = flight[0];
        int to = flight[1];
        int price = flight[2];
        if ({{b4}}) {
          continue;
        }
        next[to] = Math.min(next[to],
            {{b5}});
      }
      cost = next;
    }
    if (cost[dst] == INF) return -1;
    return cost[dst];
  }
blanks:
  - id: b1
    answer: 'cost[src] = 0'
    explanation: Before any flight only `src` is reachable, at no cost, and it need not be city 0.
  - id: b2
    answer: 'i <= k'
    explanation: A route with `k` stops has `k + 1` flights, and each round adds one flight.
  - id: b3
    answer: 'cost.clone()'
    explanation: >-
      Writing to a copy keeps the previous round's costs unchanged, so one round cannot add several
      flights.
  - id: b4
    answer: 'cost[from] == INF'
    explanation: >-
      A city that earlier rounds did not reach cannot start a flight, and adding a price to `INF`
      would overflow.
  - id: b5
    answer: 'cost[from] + price'
    explanation: >-
      Reading the previous round's cost prevents two flights from being chained within one round.
distractors:
  - 'cost[0] = 0'
  - 'i < k'
  - 'cost'
  - 'next[from] == INF'
  - 'next[from] + price'
approach:
  question: >-
    Given the lowest costs with at most two flights, how would you get those with at most three?
  concept: >-
    The cheapest route may have too many stops, so the search must limit edges as well as price.
    Bellman-Ford extends routes by one edge per round, so k stops need k + 1 rounds. Each round
    copies n costs and relaxes all E flights.
  steps:
    - Mark every city except the source as unreachable.
    - Run one round for each flight that the route may include.
    - In each round, relax every flight using the previous round's costs.
    - Keep the lower cost for the flight's destination.
    - Read the cost of the final destination after the last round.
  timeComplexity: O(k · (n + E))
  spaceComplexity: O(n)
tests:
  - input: { n: 3, flights: [[0, 1, 2], [1, 2, 3], [0, 2, 9]], src: 0, dst: 2, k: 1 }
    expected: 5
    example: true
    trace: true
  - input: { n: 3, flights: [[0, 1, 2], [1, 2, 3], [0, 2, 9]], src: 0, dst: 2, k: 0 }
    expected: 9
  - input: { n: 2, flights: [], src: 0, dst: 1, k: 1 }
    expected: -1
  - input: { n: 2, flights: [[1, 0, 6]], src: 1, dst: 0, k: 0 }
    expected: 6
  - input: { n: 2, flights: [[1, 0, 6]], src: 0, dst: 1, k: 1 }
    expected: -1
  - input: { n: 3, flights: [[0, 1, 4], [1, 2, 4]], src: 0, dst: 2, k: 0 }
    expected: -1
  - input: { n: 3, flights: [[1, 0, 10000], [2, 1, 10000]], src: 2, dst: 0, k: 2 }
    expected: 20000
  - input: { n: 3, flights: [[0, 1, 1], [1, 0, 1], [1, 2, 7], [0, 2, 5]], src: 0, dst: 2, k: 2 }
    expected: 5
  - input: { n: 4, flights: [[0, 1, 1], [1, 2, 1], [0, 2, 6], [2, 3, 2]], src: 0, dst: 3, k: 1 }
    expected: 8
trace:
  indexes:
    cost: [from]
    next: [to]
