statement: >-
  Node `k` broadcasts to a network of nodes numbered 1 to `n`. Each entry
  `[from, to, delay]` of `times` is a one-way link, with a delay from 0 to 100.
  How long until every node has the signal? Answer -1 if one never gets it.
code: |
  int networkDelayTime(
      int[][] times, int n, int k) {
    List<List<int[]>> graph =
        new ArrayList<>();
    for (int i = 0; i <= n; i++) {
      graph.add(new ArrayList<>());
    }
    for (int[] link : times) {
      graph.get({{b1}}).add(link);
    }
    PriorityQueue<int[]> heap =
        new PriorityQueue<>(
            (a, b) -> {{b2}});
    heap.offer(new int[] {k, 0});
    Set<Integer> settled =
        new HashSet<>();
    int latest = 0;
    while (!heap.isEmpty()) {
      int[] entry = heap.poll();
      int node = entry[0];
      int time = entry[1];
      if ({{b3}}) {
        continue;
      }
      settled.add(node);
      latest = time;
      for (int[] link : graph.get(node)) {
        int arrival = {{b4}};
        heap.offer(
            new int[] {link[1], arrival});
      }
    }
    return {{b5}}
        ? latest : -1;
  }
blanks:
  - id: b1
    answer: 'link[0]'
    explanation: A link is filed under its sender, because that is where the search will look for it.
  - id: b2
    answer: 'a[1] - b[1]'
    explanation: Entries must leave the heap by arrival time, which is their second field.
  - id: b3
    answer: 'settled.contains(node)'
    explanation: A node's first entry out of the heap is its fastest, making any later one stale.
  - id: b4
    answer: 'time + link[2]'
    explanation: The signal reaches the neighbor one link delay after it got here.
  - id: b5
    answer: 'settled.size() == n'
    explanation: The last arrival only counts as the result when no node was missed.
distractors:
  - 'link[1]'
  - 'a[0] - b[0]'
  - 'settled.add(node)'
  - 'link[2]'
  - 'heap.isEmpty()'
approach:
  question: Of all the signals still in transit, which one cannot be overtaken?
  concept: >-
    No delay is negative, so a detour can never beat the earliest pending
    arrival. Dijkstra's algorithm uses this to finalize nodes in chronological
    order, and the broadcast ends with the last of them.
  steps:
    - Group the links by the node that they leave.
    - Schedule an arrival at the source for time zero.
    - Process the earliest arrival, ignoring it if that node has the signal already.
    - Schedule a new arrival across each outgoing link.
    - Give the final accepted time, provided that the whole network was reached.
  timeComplexity: O(V + E log E)
  spaceComplexity: O(V + E)
tests:
  - input: { times: [[1, 2, 7], [1, 3, 2], [3, 2, 3]], n: 3, k: 1 }
    expected: 5
    example: true
    trace: true
  - input: { times: [[2, 1, 4]], n: 2, k: 1 }
    expected: -1
    example: true
  - input: { times: [], n: 1, k: 1 }
    expected: 0
  - input: { times: [[2, 1, 4]], n: 2, k: 2 }
    expected: 4
  - input: { times: [[1, 2, 3], [2, 1, 5]], n: 2, k: 1 }
    expected: 3
  - input: { times: [[1, 2, 1], [2, 1, 1]], n: 3, k: 1 }
    expected: -1
  - input: { times: [[1, 2, 0], [2, 3, 0], [3, 1, 0]], n: 3, k: 2 }
    expected: 0
  - input: { times: [[1, 2, 9], [1, 3, 1]], n: 3, k: 1 }
    expected: 9
  - input: { times: [[3, 2, 100], [2, 1, 100]], n: 3, k: 3 }
    expected: 200
  - input: { times: [[1, 2, 1], [1, 3, 4], [2, 4, 8], [3, 4, 2]], n: 4, k: 1 }
    expected: 6
