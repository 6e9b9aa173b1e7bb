statement: >-
  Integers arrive one by one through `addNum`. At any point after the first, `findMedian` must
  report, in constant time, the middle of everything received so far in sorted order. When two
  numbers share the middle, average them.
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
      Handing over the largest of the small half keeps the halves ordered, wherever the new number
      belongs.
  - id: b3
    answer: 'surplus > 0'
    explanation: >-
      The spare element of an odd count is expected in `lower`, so `upper` may never be the bigger
      heap.
  - id: b4
    answer: 'upper.poll()'
    explanation: Only the minimum of the large half can cross back without breaking the order.
  - id: b5
    answer: 'lower.peek()'
    explanation: A query reads the top of the small half and must leave it there for later calls.
  - id: b6
    answer: '(left + right) / 2.0'
    explanation: A floating-point divisor preserves the half that integer division would truncate.
distractors:
  - 'a.compareTo(b)'
  - 'surplus > 1'
  - 'upper.peek()'
  - '(left + right) / 2'
approach:
  question: Do you need the whole stream in order, or only the numbers next to its middle?
  concept: >-
    Hold the smaller half in a max-heap and the larger half in a min-heap, and the two tops are the
    middle of the data. An insertion costs a few logarithmic heap operations, after which a query
    just looks at the tops.
  steps:
    - Send every arrival into the small half.
    - Pass the maximum of that half across to the large half.
    - Move one number back if the large half now has more.
    - For an odd count, report the top of the small half.
    - For an even count, take the mean of both tops.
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
