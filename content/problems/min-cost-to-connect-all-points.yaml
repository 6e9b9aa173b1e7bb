statement: >-
  Connecting two `[x, y]` points costs their **Manhattan distance**, `|x1 - x2| + |y1 - y2|`. Return
  the minimum total cost to connect all the points, directly or through other points. There are 1 to
  500 distinct points, with coordinates from -1,000,000 to 1,000,000.
code: |
  int minCostConnectPoints(
      int[][] points) {
    int n = points.length;
    boolean[] inTree = new boolean[n];
    int[] cost = new int[n];
    Arrays.fill(cost, Integer.MAX_VALUE);
    {{b1}};
    int total = 0;
    int treeSize = 0;
    while ({{b2}}) {
      int next = -1;
      for (int i = 0; i < n; i++) {
        if (inTree[i]) continue;
        if (next == -1
            || {{b3}}) {
          next = i;
        }
      }
      inTree[next] = true;
      treeSize++;
      total += cost[next];
      int[] p = points[next];
      for (int i = 0; i < n; i++) {
        if (inTree[i]) continue;
        int[] q = points[i];
        int edge = Math.abs(p[0] - q[0])
            + Math.abs(p[1] - q[1]);
        cost[i] =
            {{b4}};
      }
    }
    return total;
  }
blanks:
  - id: b1
    answer: 'cost[0] = 0'
    explanation: >-
      The first point joins at no cost, but the loop must still select it to compute its distances
      to the others.
  - id: b2
    answer: 'treeSize < n'
    explanation: >-
      The loop adds one point per iteration, including the first, so it runs `n` times for `n - 1`
      edges.
  - id: b3
    answer: 'cost[i] < cost[next]'
    explanation: >-
      The cheapest edge from the tree to a point outside it always belongs to a minimum spanning
      tree.
  - id: b4
    answer: 'Math.min(cost[i], edge)'
    explanation: >-
      A point joins through one edge to its nearest tree point, so costs are not accumulated as in a
      shortest path.
distractors:
  - 'inTree[0] = true'
  - 'treeSize < n - 1'
  - 'cost[i] > cost[next]'
  - 'cost[next] + edge'
  - 'Math.max(cost[i], edge)'
approach:
  question: With some points already connected, which edge is always safe to add?
  concept: >-
    The cheapest edge between a connected group and the rest belongs to a minimum spanning tree,
    which is why Prim's algorithm works. Every pair of the n points is an edge, so scanning an array
    is faster than maintaining a heap.
  steps:
    - Give one point a connection cost of zero.
    - Add the outside point with the lowest cost to the tree, and its cost to the total.
    - Lower the cost of each outside point that is closer to the added point.
    - Continue until the tree spans all the points.
  timeComplexity: O(n²)
  spaceComplexity: O(n)
tests:
  - input: { points: [[0, 0], [4, 1], [1, 2]] }
    expected: 7
    example: true
    trace: true
  - input: { points: [[3, 8]] }
    expected: 0
  - input: { points: [[1, 5], [4, 1]] }
    expected: 7
  - input: { points: [[0, 0], [2, 0], [-3, 0]] }
    expected: 5
  - input: { points: [[0, 0], [0, 9], [0, 1]] }
    expected: 9
  - input: { points: [[0, 0], [2, 2], [0, 2], [2, 0]] }
    expected: 6
  - input: { points: [[-4, -1], [-2, -6], [3, 2]] }
    expected: 17
  - input: { points: [[0, 0], [9, 9], [1, 0], [9, 8], [5, 5]] }
    expected: 18
  - input: { points: [[-1000000, 1000000], [1000000, -1000000]] }
    expected: 4000000
trace:
  indexes:
    points: [i, next]
    cost: [i, next]
    inTree: [i, next]
