statement: >-
  An office must host every `[start, end]` meeting in `intervals`, each of positive length. A room
  can be reused the moment its meeting ends. What is the smallest number of rooms that will do?
code: |
  int minMeetingRooms(int[][] intervals) {
    Arrays.sort(intervals, (a, b) ->
        Integer.compare(a[0], b[0]));
    PriorityQueue<Integer> ends =
        new PriorityQueue<>();
    for (int[] meeting : intervals) {
      int start = meeting[0];
      int end = meeting[1];
      if (!ends.isEmpty()
          && {{b1}}) {
        {{b2}};
      }
      {{b3}};
    }
    return {{b4}};
  }
blanks:
  - id: b1
    answer: 'ends.peek() <= start'
    explanation: The top of the heap is the first room to open up, and opening right on time is good enough.
  - id: b2
    answer: 'ends.poll()'
    explanation: Just one room changes hands, so just one old booking is dropped.
  - id: b3
    answer: 'ends.offer(end)'
    explanation: All that later meetings need to know about this room is when it becomes available.
  - id: b4
    answer: 'ends.size()'
    explanation: Every room ever opened still has exactly one entry in the heap.
distractors:
  - 'ends.peek() < start'
  - 'ends.peek() <= end'
  - 'ends.clear()'
  - 'ends.offer(start)'
  - 'ends.peek()'
approach:
  question: As a meeting begins, which room is the only one worth checking?
  concept: >-
    If the room that frees up soonest is still busy, so are all the others, and a new one is
    unavoidable. A min-heap of finishing times keeps that room on top.
  steps:
    - Go through the meetings chronologically.
    - Take over the room that empties first, provided it is free by now.
    - Enter this meeting's finishing time in the heap.
    - Read the room count off the number of entries.
  timeComplexity: O(n log n)
  spaceComplexity: O(n)
tests:
  - input: { intervals: [[1, 4], [2, 6], [4, 7]] }
    expected: 2
    example: true
    trace: true
  - input: { intervals: [[3, 5]] }
    expected: 1
  - input: { intervals: [[1, 3], [3, 6]] }
    expected: 1
  - input: { intervals: [[1, 5], [4, 8]] }
    expected: 2
  - input: { intervals: [[7, 9], [0, 2]] }
    expected: 1
  - input: { intervals: [[2, 4], [2, 4], [2, 4]] }
    expected: 3
  - input: { intervals: [[1, 4], [2, 5], [8, 9]] }
    expected: 2
  - input: { intervals: [[0, 9], [1, 2], [3, 4], [5, 6]] }
    expected: 2
  - input: { intervals: [[5, 8], [1, 3], [2, 7], [4, 9], [6, 7]] }
    expected: 4
