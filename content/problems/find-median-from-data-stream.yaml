statement: >-
  Design a class where `addNum` adds an integer and `findMedian` returns the median so far in
  constant time: the middle value in sorted order, or the mean of the two middle values. At least
  one number is added first. Example outputs list only the `findMedian` results.
code: |
  class MedianFinder {
    Queue<Integer> lower =
        new PriorityQueue<>((a, b) ->
            {{b1}});
    Queue<Integer> upper =
        new PriorityQueue<>();

    void addNum(int num) {
      lower.offer(num);
      upper.offer({{b2}});
      int surplus =
          upper.size() - lower.size();
      if ({{b3}}) {
        lower.offer({{b4}});
      }
    }

    double findMedian() {
      long left = {{b5}};
      if (lower.size() > upper.size()) {
        return left;
      }
      long right = upper.peek();
      return {{b6}};
    }
  }
blanks:
  - id: b1
    answer: 'b.compareTo(a)'
    explanation: >-
      Reversing the order turns `lower` into a max-heap, whose top is the value nearest the middle.
  - id: b2
    answer: 'lower.poll()'
    explanation: >-
      Moving the maximum of `lower` keeps every value in `lower` at most every value in `upper`;
      peeking would duplicate it.
  - id: b3
    answer: 'surplus > 0'
    explanation: >-
      With an odd count, `findMedian` expects the extra element in `lower`, so `upper` must never be
      the larger heap.
  - id: b4
    answer: 'upper.poll()'
    explanation: >-
      The minimum of `upper` must be removed, not just read, as it moves back to balance the sizes.
  - id: b5
    answer: 'lower.peek()'
    explanation: The maximum of `lower` is a middle value, and a query must not remove it.
  - id: b6
    answer: '(left + right) / 2.0'
    explanation: Dividing by a `double` keeps the fraction that integer division would truncate.
distractors:
  - 'a.compareTo(b)'
  - 'surplus > 1'
  - 'upper.peek()'
  - '(left + right) / 2'
approach:
  question: Do you need the whole stream in order, or only the numbers next to its middle?
  concept: >-
    Keep the lower half of the n numbers in a max-heap and the upper half in a min-heap, and the two
    tops are the middle values. An insertion takes a few logarithmic heap operations, and a query
    reads the tops in constant time.
  steps:
    - Add each new number to the lower half.
    - Move the maximum of that half to the upper half.
    - Move the upper half's minimum back if that half is now larger.
    - For an odd count, return the top of the lower half.
    - For an even count, return the mean of both tops.
  timeComplexity: O(log n)
  spaceComplexity: O(n)
tests:
  - calls: [[MedianFinder], [addNum, 8], [addNum, 3], [findMedian], [addNum, 6], [findMedian]]
    expected: [5.5, 6.0]
    example: true
    trace: true
  - calls: [[MedianFinder], [addNum, 5], [findMedian]]
    expected: [5.0]
  - calls: [[MedianFinder], [addNum, 1], [addNum, 2], [addNum, 3], [addNum, 4], [findMedian]]
    expected: [2.5]
  - calls:
      [
        [MedianFinder],
        [addNum, 9],
        [addNum, 7],
        [addNum, 4],
        [findMedian],
        [addNum, 1],
        [findMedian],
      ]
    expected: [7.0, 5.5]
  - calls: [[MedianFinder], [addNum, 2], [addNum, 2], [addNum, 2], [findMedian], [findMedian]]
    expected: [2.0, 2.0]
  - calls: [[MedianFinder], [addNum, -3], [addNum, -8], [findMedian], [addNum, 0], [findMedian]]
    expected: [-5.5, -3.0]
  - calls: [[MedianFinder], [addNum, 2147483647], [addNum, 2147483647], [findMedian]]
    expected: [2147483647.0]
  - calls:
      [
        [MedianFinder],
        [addNum, -2147483648],
        [addNum, 2147483647],
        [findMedian],
        [addNum, 4],
        [findMedian],
      ]
    expected: [-0.5, 4.0]
  - calls:
      [
        [MedianFinder],
        [addNum, 6],
        [findMedian],
        [addNum, 10],
        [findMedian],
        [addNum, 2],
        [findMedian],
        [addNum, 7],
        [addNum, 5],
        [findMedian],
      ]
    expected: [6.0, 8.0, 6.0, 6.0]
  - calls: [[MedianFinder], [addNum, 1], [addNum, 4], [findMedian], [findMedian]]
    expected: [2.5, 2.5]
