statement: >-
  Book the cheapest trip from `src` to a different city `dst` with at most `k`
  stops in between, and return its price, or -1 when there is none. The `n`
  cities are numbered from 0. Each flight is `[from, to, price]` and costs 1 to
  10,000; `n` is at most 100.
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
    explanation: Before any flight you can only be in the departure city, having paid nothing.
  - id: b2
    answer: 'i <= k'
    explanation: A trip has one more flight than it has stops, and each round adds one flight.
  - id: b3
    answer: 'cost.clone()'
    explanation: A separate copy carries shorter trips forward while leaving last round's fares untouched.
  - id: b4
    answer: 'cost[from] == INF'
    explanation: You cannot board in a city that earlier rounds never reached, and adding to its fare would overflow.
  - id: b5
    answer: 'cost[from] + price'
    explanation: Building on last round's fare keeps two flights from chaining within a single round.
distractors:
  - 'cost[0] = 0'
  - 'i < k'
  - 'cost'
  - 'next[from] == INF'
  - 'next[from] + price'
approach:
  question: If you knew the best fares using two flights, how would you get those using three?
  concept: >-
    A cheap route may use up too many stops, so price alone cannot drive the
    search. Bellman-Ford grows all routes by one edge per round, which turns the
    stop limit into a limit on rounds.
  steps:
    - Mark every city but the origin as unreachable.
    - Run one round for each flight that the trip may include.
    - Within a round, try every flight against a frozen snapshot of the fares.
    - Keep the lower fare for the city where it lands.
    - Look up the destination after the closing round.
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
