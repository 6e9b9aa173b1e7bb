statement: >-
  `intervals` lists meetings as `[start, end]` times, in any order, with `start < end`. Return the
  minimum number of rooms needed to hold them all. A meeting may start in a room at the exact time
  that another ends there.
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
    explanation: >-
      The top of the min-heap is the earliest end time, and that room is free if it is at or before
      this start.
  - id: b2
    answer: 'ends.poll()'
    explanation: >-
      The meeting reuses one room, so remove only that room's end time; the other rooms must stay
      counted.
  - id: b3
    answer: 'ends.offer(end)'
    explanation: Later meetings need to know when this room becomes free, which is the end time.
  - id: b4
    answer: 'ends.size()'
    explanation: The heap holds exactly one entry for every room that has been allocated.
distractors:
  - 'ends.peek() < start'
  - 'ends.peek() <= end'
  - 'ends.clear()'
  - 'ends.offer(start)'
  - 'ends.peek()'
approach:
  question: As a meeting begins, which room is the only one worth checking?
  concept: >-
    If the room with the earliest end time is still in use, so are all the others, and a new room is
    needed. A min-heap of end times finds that room for each of the n meetings.
  steps:
    - Sort the meetings by start time.
    - If the earliest end time is not after this start, remove it to reuse that room.
    - Add this meeting's end time to the heap.
    - Return the size of the heap.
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
