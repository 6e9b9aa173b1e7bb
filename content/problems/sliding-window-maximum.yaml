statement: >-
  A window of `k` consecutive elements slides across `nums` from left to right, one index at a time.
  Return the maximum of each window, in order. `k` is between 1 and the length of `nums`.
code: |
  int[] maxSlidingWindow(
      int[] nums, int k) {
    int n = nums.length;
    int[] result = new int[n - k + 1];
    Deque<Integer> deque =
        new ArrayDeque<>();
    for (int i = 0; i < n; i++) {
      int start = {{b1}};
      if (!deque.isEmpty() &&
          {{b2}}) {
        deque.removeFirst();
      }
      while (!deque.isEmpty() && nums[i]
          > {{b3}}) {
        {{b4}};
      }
      deque.addLast(i);
      if ({{b5}}) {
        result[start] =
            {{b6}};
      }
    }
    return result;
  }
blanks:
  - id: b1
    answer: 'i - k + 1'
    explanation: The window includes index `i`, so it starts `k - 1` positions earlier.
  - id: b2
    answer: 'deque.getFirst() < start'
    explanation: The oldest index is at the front, and it expires once the window has moved past it.
  - id: b3
    answer: 'nums[deque.getLast()]'
    explanation: The smallest value in the deque is at the back, so that is the one to compare with.
  - id: b4
    answer: 'deque.removeLast()'
    explanation: >-
      An element that is both older and smaller than the current one can never be a maximum again.
  - id: b5
    answer: 'start >= 0'
    explanation: The first full window starts at index 0, when `i` is `k - 1`.
  - id: b6
    answer: 'nums[deque.getFirst()]'
    explanation: >-
      The values never increase from the front of the deque to the back, so the front is the
      maximum.
distractors:
  - 'i - k'
  - 'deque.getLast() < start'
  - 'deque.removeFirst()'
  - 'i >= k'
approach:
  question: Can an element still be a maximum once a larger one follows it in the window?
  concept: >-
    A newer, larger element stays in the window longer than the smaller ones before it, so those can
    be discarded. What remains is a monotonic deque, whose front is both the oldest and the largest.
    Each of the n indices is added once and removed at most once.
  steps:
    - Remove the front index if it has left the window.
    - Remove indices of smaller values from the back.
    - Append the current index.
    - Once the window is full, copy the front value to the output.
  timeComplexity: O(n)
  spaceComplexity: O(k)
tests:
  - input: { nums: [8, 2, 5, 3, 1, 6], k: 3 }
    expected: [8, 5, 5, 6]
    example: true
    trace: true
  - input: { nums: [4], k: 1 }
    expected: [4]
  - input: { nums: [3, -2, 7], k: 1 }
    expected: [3, -2, 7]
  - input: { nums: [2, 9, 4], k: 3 }
    expected: [9]
  - input: { nums: [9, 7, 5, 3, 1], k: 2 }
    expected: [9, 7, 5, 3]
  - input: { nums: [1, 2, 3, 4], k: 2 }
    expected: [2, 3, 4]
  - input: { nums: [5, 5, 5, 1, 1], k: 2 }
    expected: [5, 5, 5, 1]
  - input: { nums: [-4, -9, -6, -8, -2], k: 3 }
    expected: [-4, -6, -2]
  - input: { nums: [7, 1, 3, 2, 0, 0], k: 4 }
    expected: [7, 3, 3]
  - input: { nums: [2147483647, -2147483648, -2147483648], k: 2 }
    expected: [2147483647, -2147483648]
trace:
  indexes:
    nums: [start, i]
    result: [start]
