statement: >-
  A network has nodes 1 to `n`. Each `[from, to, delay]` in `times` is a directed edge with a delay
  from 0 to 100. A signal is sent from node `k`. Return the minimum time until every node has
  received it, or `-1` if some node is unreachable.
code: |
  int networkDelayTime(
      int[][] times, int n, int k) {
    List<List<int[]>> graph =
        new ArrayList<>();
    for (int i = 0; i <= n; i++) {
      graph.add(new ArrayList<>());
    }
    for (int[] edge : times) {
      graph.get({{b1}}).add(edge);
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
      for (int[] edge : graph.get(node)) {
        int arrival = {{b4}};
        heap.offer(
            new int[] {edge[1], arrival});
      }
    }
    return {{b5}}
        ? latest : -1;
  }
blanks:
  - id: b1
    answer: 'edge[0]'
    explanation: >-
      An adjacency list stores each directed edge under its source node, which is the first element.
  - id: b2
    answer: 'a[1] - b[1]'
    explanation: >-
      A heap entry is `{node, time}`, and the entry with the earliest time must be polled first.
  - id: b3
    answer: 'settled.contains(node)'
    explanation: >-
      The first entry polled for a node has its shortest time, so any later entry for it is skipped.
  - id: b4
    answer: 'time + edge[2]'
    explanation: >-
      The arrival time is measured from the source, so the edge's delay is added to this node's
      time.
  - id: b5
    answer: 'settled.size() == n'
    explanation: >-
      The heap is always empty here, so only the number of settled nodes shows whether all were
      reached.
distractors:
  - 'edge[1]'
  - 'a[0] - b[0]'
  - 'settled.add(node)'
  - 'edge[2]'
  - 'heap.isEmpty()'
approach:
  question: Which pending arrival time can no other path improve?
  concept: >-
    No delay is negative, so no other path can improve the earliest pending arrival. Dijkstra's
    algorithm therefore settles the V nodes in order of time, and the last one gives the result.
    Each of the E edges adds at most one heap entry.
  steps:
    - Group the edges by their source node.
    - Put the start node in a min-heap with time zero.
    - Poll the earliest entry, skipping it if its node is already settled.
    - Settle the node and add an entry for each outgoing edge.
    - Return the last settled time if every node was reached.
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
trace:
  indexes:
    graph: [node]
